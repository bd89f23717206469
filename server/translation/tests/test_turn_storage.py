from unittest.mock import DEFAULT
from uuid import uuid4

import pytest

from accounts.services import request_account_deletion
from config.tests.concurrency import run_concurrently
from config.tests.responses import get_error
from translation.models import Session, SessionState, SessionType, Utterance
from translation.tests.factories import SessionFactory, UtteranceFactory


@pytest.mark.parametrize(("speaker", "expected_languages"), [("A", ("en", "nl")), ("B", ("nl", "en"))])
def test_first_turn_creates_the_session(post_turn, user, speaker, expected_languages):
    session_id = uuid4()

    post_turn(sessionId=session_id, speaker=speaker)

    session = user.sessions.get(id=session_id, state=SessionState.ACTIVE)
    assert (session.lang_a, session.lang_b) == expected_languages


def test_context_is_the_last_four_turns_of_the_session(post_turn, user, engine):
    session = SessionFactory(user=user)
    utterances = UtteranceFactory.create_batch(6, session=session)
    UtteranceFactory(session__user=user)

    post_turn(sessionId=session.id)

    assert engine.translate_text.call_args.kwargs["context"] == [utterance.source_text for utterance in utterances[2:]]


def test_retry_returns_the_first_utterance_without_translating(post_turn, engine):
    ids = {"id": uuid4(), "sessionId": uuid4()}
    first_response = post_turn(**ids)

    retry_response = post_turn(**ids, text="Different text")

    assert retry_response.json() == first_response.json()
    assert engine.translate_text.call_count == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_store_one_utterance(post_turn):
    ids = {"id": uuid4(), "sessionId": uuid4()}

    responses = run_concurrently(lambda index: post_turn(**ids, text=f"Attempt {index}"), range(10))

    source_texts = {response.json()["utterance"]["sourceText"] for response in responses}
    assert source_texts == {Utterance.objects.get().source_text}


@pytest.mark.django_db(transaction=True)
def test_concurrent_first_turns_share_one_session(post_turn):
    run_concurrently(lambda session_id: post_turn(sessionId=session_id), [uuid4()] * 10)

    assert Session.objects.get().utterances.count() == 10


def test_session_of_another_user_never_reaches_the_engine(post_turn, engine):
    other_session = UtteranceFactory().session

    response = post_turn(sessionId=other_session.id)

    assert get_error(response) == (404, "not_found")
    engine.translate_text.assert_not_called()


def test_rejects_utterance_id_of_another_user(post_turn, user):
    response = post_turn(id=UtteranceFactory().id)

    assert get_error(response) == (404, "not_found")
    assert not user.sessions.exists()


def test_rejects_session_of_another_type(post_turn, user):
    session = SessionFactory(user=user, type=SessionType.LISTEN)

    assert get_error(post_turn(sessionId=session.id)) == (404, "not_found")


def test_turn_after_save_extends_the_saved_session(post_turn, user):
    session = SessionFactory(user=user, state=SessionState.SAVED)

    post_turn(sessionId=session.id)

    session.refresh_from_db()
    assert (session.state, session.ended_at) == (SessionState.SAVED, session.utterances.get().created_at)


def test_stores_nothing_when_the_account_is_deleted_during_translation(post_turn, user, engine):
    def delete_account(*args, **kwargs):
        request_account_deletion(user.id)
        return DEFAULT

    engine.translate_text.side_effect = delete_account

    response = post_turn()

    assert get_error(response) == (401, "not_authenticated")
    assert not Session.objects.exists()
