from datetime import datetime, timedelta
from threading import Barrier
from unittest.mock import DEFAULT

import pytest

from config.tests.concurrency import run_concurrently
from engine.errors import EngineUnavailableError, InvalidModelOutputError, NoSpeechError
from listen.models import SummaryState
from listen.tasks import summarize_pending_chunks
from listen.tests.factories import ListenChunkFactory


@pytest.fixture
def first_card(session, post_and_poll):
    ListenChunkFactory(session=session, utterance__source_text="Orders are up.")
    return post_and_poll("summary")


def test_summary_is_in_home_language(first_card):
    assert first_card["summaryStatus"] == "ready"
    assert first_card["latestSummary"]["text"] == "[es] Orders are up."


def test_overview_is_built_from_previous_overview_and_new_window(session, first_card, post_and_poll, engine):
    ListenChunkFactory(session=session, utterance__source_text="Two lines open.")

    post_and_poll("summary")

    engine.summarize_transcript.assert_called_once_with(
        "Two lines open.", previous_overview=first_card["overview"], language="es"
    )


def test_window_start_follows_recording_position(session, post_and_poll):
    ListenChunkFactory(session=session, offset_ms=3_600_000)

    window_start = post_and_poll("summary")["latestSummary"]["windowStart"]

    assert datetime.fromisoformat(window_start) == session.started_at + timedelta(hours=1)


def test_silent_minute_makes_no_model_call(first_card, upload_chunk, post_and_poll, engine):
    engine.transcribe_audio.side_effect = NoSpeechError
    upload_chunk(1)

    assert post_and_poll("summary") == first_card
    engine.summarize_transcript.assert_not_called()


@pytest.mark.parametrize("error", [EngineUnavailableError, InvalidModelOutputError])
def test_failed_summary_keeps_previous_one(session, first_card, post_and_poll, engine, error):
    ListenChunkFactory(session=session)
    engine.summarize_transcript.side_effect = error

    assert post_and_poll("summary") == first_card | {"summaryStatus": "failed"}


def test_next_summary_covers_failed_window(session, post_and_poll, engine):
    engine.summarize_transcript.side_effect = [EngineUnavailableError, DEFAULT]
    ListenChunkFactory(session=session, utterance__source_text="Orders are up.")
    post_and_poll("summary")
    ListenChunkFactory(session=session, utterance__source_text="Two lines open.")

    card = post_and_poll("summary")

    assert card["summaryStatus"] == "ready"
    assert engine.summarize_transcript.call_args.args == ("Orders are up.\nTwo lines open.",)


def test_backlog_is_summarized_once_and_in_order(session, post_and_poll, engine):
    chunks = ListenChunkFactory.create_batch(30, session=session)

    post_and_poll("summary")

    summarized_text = "\n".join(call.args[0] for call in engine.summarize_transcript.call_args_list)
    assert summarized_text.splitlines() == [chunk.utterance.source_text for chunk in chunks]


def test_task_leaves_newer_speech_for_next_refresh(session, engine):
    ListenChunkFactory(session=session, summary_state=SummaryState.PENDING, utterance__source_text="Requested.")
    ListenChunkFactory(session=session)

    summarize_pending_chunks(session.id)

    assert [call.args[0] for call in engine.summarize_transcript.call_args_list] == ["Requested."]


def run_two_tasks_on_the_same_window(session, engine):
    barrier = Barrier(2, timeout=30)

    def wait_for_other_task(*args, **kwargs):
        barrier.wait()
        engine.summarize_transcript.side_effect = None
        return DEFAULT

    engine.summarize_transcript.side_effect = wait_for_other_task
    run_concurrently(summarize_pending_chunks, [session.id] * 2)


@pytest.mark.django_db(transaction=True)
def test_concurrent_tasks_store_one_summary(session, engine):
    ListenChunkFactory(session=session, summary_state=SummaryState.PENDING)

    run_two_tasks_on_the_same_window(session, engine)

    assert session.summary_chunks.count() == 1


@pytest.mark.django_db(transaction=True)
def test_only_one_of_concurrent_tasks_continues_with_the_backlog(session, engine):
    ListenChunkFactory.create_batch(30, session=session, summary_state=SummaryState.PENDING)

    run_two_tasks_on_the_same_window(session, engine)

    assert len(engine.summarize_transcript.call_args_list) == session.summary_chunks.count() + 1
