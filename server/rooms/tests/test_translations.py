from datetime import timedelta
from unittest.mock import DEFAULT, Mock

import pytest
from django.db import connection
from django.db.models import F

from config import celery_app
from config.tests.concurrency import run_concurrently
from dev.fake_engine import FAKE_IDIOM_NOTE
from engine.errors import EngineUnavailableError, InvalidModelOutputError
from engine.interface import BACKGROUND_TIMEOUT_SECONDS, Translation
from rooms.models import MessageTranslation
from rooms.reading import PAGE_SIZE
from rooms.tasks import CLAIM_DURATION, REQUEUE_DELAY, requeue_stale_translations, translate_message
from rooms.tests.factories import MessageFactory, create_member
from translation.models import MAX_TEXT_LENGTH

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def get_member_message(member_client, room):
    """Return a function that fetches the newest message as the Polish member."""
    return lambda: member_client.get(f"/rooms/{room.id}/messages").json()["messages"][-1]


def get_target_languages(engine):
    return sorted(call.kwargs["target_lang"] for call in engine.translate_text.call_args_list)


def requeue_after(elapsed_time):
    MessageTranslation.objects.update(claimable_at=F("claimable_at") - elapsed_time)
    requeue_stale_translations()


def test_each_other_member_language_is_translated_once(send_text, room, engine):
    for language in ["nl", "pl", "pl", "vi"]:
        create_member(room, language)

    send_text("Goedemorgen")

    assert get_target_languages(engine) == ["pl", "vi"]


def test_concurrent_readers_cause_one_translation(create_api_client, room, engine):
    MessageFactory(room=room)
    clients = [create_api_client(create_member(room, "pl")) for _ in range(8)]

    run_concurrently(lambda client: client.get(f"/rooms/{room.id}/messages"), clients)

    assert get_target_languages(engine) == ["pl"]


def test_late_joiner_gets_only_visible_page_translated(member_client, room, engine):
    MessageFactory.create_batch(PAGE_SIZE + 5, room=room)

    messages = member_client.get(f"/rooms/{room.id}/messages").json()["messages"]

    assert {message["translationStatus"] for message in messages} == {"translated"}
    assert engine.translate_text.call_count == PAGE_SIZE


def test_newest_message_of_page_is_translated_first(member_client, room, engine):
    for text in ["Een", "Twee", "Drie"]:
        MessageFactory(room=room, text=text)

    member_client.get(f"/rooms/{room.id}/messages")

    assert [call.args[0] for call in engine.translate_text.call_args_list] == ["Drie", "Twee", "Een"]


def test_reader_of_source_language_sees_text_unchanged(send_text, get_member_message):
    send_text("Dzisiaj wieczorem przyjadę trochę później.")

    message = get_member_message()

    assert (message["translations"], message["translationStatus"]) == ({}, None)


def test_reader_gets_idiom_note(send_text, get_member_message):
    send_text("Het regent pijpenstelen")

    assert get_member_message()["idiomNote"] == FAKE_IDIOM_NOTE


def test_engine_gets_earlier_messages_as_context(send_text, member, engine):
    for text in ["Een", "Twee", "Drie", "Vier", "Vijf"]:
        send_text(text)

    assert engine.translate_text.call_args.kwargs["context"] == ["Twee", "Drie", "Vier"]


def test_engine_call_holds_no_database_connection(send_text, get_member_message, engine):
    engine.translate_text.side_effect = lambda *args, **kwargs: Translation(f"connection={connection.connection}")

    send_text("Goedemorgen")

    assert get_member_message()["translations"] == {"pl": "connection=None"}


def test_translation_stays_pending_while_engine_is_unavailable(send_text, get_member_message, engine):
    engine.translate_text.side_effect = EngineUnavailableError

    send_text("Goedemorgen")

    assert get_member_message()["translationStatus"] == "pending"


def test_refetching_pending_translation_adds_no_task(send_text, member_client, engine):
    engine.translate_text.side_effect = EngineUnavailableError
    message = send_text("Goedemorgen")

    member_client.post("/messages/lookup", {"ids": [message.id]})
    member_client.post(f"/messages/{message.id}/translate")

    assert engine.translate_text.call_count == 1


def test_pending_translation_recovers_with_engine(send_text, get_member_message, engine):
    engine.translate_text.side_effect = [EngineUnavailableError, DEFAULT]
    send_text("Goedemorgen")

    requeue_after(REQUEUE_DELAY)

    assert get_member_message()["translationStatus"] == "translated"


def test_translation_recovers_from_broker_failure(send_text, get_member_message, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(translate_message, "apply_async", Mock(side_effect=ConnectionError))
        send_text("Goedemorgen")

    requeue_after(REQUEUE_DELAY)

    assert get_member_message()["translationStatus"] == "translated"


@pytest.mark.parametrize(
    ("elapsed_time", "expected_status"), [(REQUEUE_DELAY, "pending"), (CLAIM_DURATION + REQUEUE_DELAY, "translated")]
)
def test_crashed_task_is_repeated_only_after_its_claim_expires(
    send_text, get_member_message, engine, elapsed_time, expected_status
):
    engine.translate_text.side_effect = [RuntimeError, DEFAULT]
    send_text("Goedemorgen")

    requeue_after(elapsed_time)

    assert get_member_message()["translationStatus"] == expected_status


def test_longest_message_gets_a_longer_timeout(send_text, member, engine):
    send_text("ก" * MAX_TEXT_LENGTH, member)

    assert engine.translate_text.call_args.kwargs["timeout_seconds"] == 8 * BACKGROUND_TIMEOUT_SECONDS


def test_claim_on_longest_message_outlasts_its_timeout(send_text, get_member_message, engine):
    engine.translate_text.side_effect = [RuntimeError, DEFAULT]
    send_text("a" * MAX_TEXT_LENGTH)

    requeue_after(timedelta(seconds=engine.translate_text.call_args.kwargs["timeout_seconds"]))

    assert get_member_message()["translationStatus"] == "pending"


def test_invalid_output_fails_only_its_language(send_text, room, member, engine):
    def fail_for_polish(text, *, target_lang, **kwargs):
        if target_lang == "pl":
            raise InvalidModelOutputError
        return DEFAULT

    create_member(room, "vi")
    engine.translate_text.side_effect = fail_for_polish

    send_text("Goedemorgen")

    assert dict(MessageTranslation.objects.values_list("language", "status")) == {"pl": "failed", "vi": "translated"}


def test_translate_again_retries_failed_translation(send_text, member_client, engine):
    engine.translate_text.side_effect = [InvalidModelOutputError, DEFAULT]
    message = send_text("Goedemorgen")

    response = member_client.post(f"/messages/{message.id}/translate")

    assert response.json()["translations"] == {"pl": "[pl] Goedemorgen"}


def test_translate_again_keeps_finished_translation(send_text, member_client, engine):
    message = send_text("Goedemorgen")

    member_client.post(f"/messages/{message.id}/translate")

    assert engine.translate_text.call_count == 1


@pytest.mark.parametrize("task", [translate_message, requeue_stale_translations])
def test_translation_tasks_use_rooms_queue(task):
    assert celery_app.amqp.router.route({}, task.name)["queue"].name == "rooms"
