from datetime import timedelta

import pytest
import time_machine

from engine.errors import EngineUnavailableError
from listen.tasks import (
    ABANDONMENT_TIMEOUT,
    EMPTY_SESSION_RETENTION,
    SUMMARY_RETRY_PERIOD,
    delete_empty_sessions,
    finish_abandoned_sessions,
)
from listen.tests.factories import ListenChunkFactory
from translation.models import Session, SessionState
from translation.tasks import UNSAVED_SESSION_RETENTION, delete_expired_sessions


@pytest.fixture
def run_task_after(db, django_capture_on_commit_callbacks):
    def run_task(delay, task):
        with time_machine.travel(delay), django_capture_on_commit_callbacks(execute=True):
            task()

    return run_task


def test_abandoned_session_is_saved_with_summary(session, run_task_after):
    ListenChunkFactory(session=session, utterance__source_text="Orders are up.")

    run_task_after(ABANDONMENT_TIMEOUT, finish_abandoned_sessions)

    session.refresh_from_db()
    assert (session.state, session.summary) == (SessionState.SAVED, "[es] Orders are up.")


def test_recent_chunk_keeps_long_session_active(session, upload_chunk, run_task_after):
    with time_machine.travel(timedelta(hours=2)):
        upload_chunk(0)

    run_task_after(timedelta(hours=2, minutes=1), finish_abandoned_sessions)

    session.refresh_from_db()
    assert session.state == SessionState.ACTIVE


@pytest.mark.parametrize(("delay", "expected_count"), [(ABANDONMENT_TIMEOUT, 1), (SUMMARY_RETRY_PERIOD, 0)])
def test_failed_final_summary_is_retried_within_period(
    session, post_and_poll, engine, run_task_after, delay, expected_count
):
    ListenChunkFactory(session=session)
    engine.summarize_transcript.side_effect = EngineUnavailableError
    post_and_poll("stop")
    engine.summarize_transcript.side_effect = None

    run_task_after(delay, finish_abandoned_sessions)

    assert session.summary_chunks.count() == expected_count


@pytest.mark.parametrize("task", [delete_expired_sessions, delete_empty_sessions, finish_abandoned_sessions])
def test_first_chunk_is_accepted_days_late(upload_chunk, run_task_after, task):
    run_task_after(3 * UNSAVED_SESSION_RETENTION, task)

    assert upload_chunk(0).status_code == 200


def test_only_session_without_speech_expires(session, run_task_after):
    session_with_speech = ListenChunkFactory().session

    run_task_after(EMPTY_SESSION_RETENTION, delete_empty_sessions)

    assert list(Session.objects.all()) == [session_with_speech]
