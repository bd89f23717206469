import logging
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from engine.errors import EngineError
from listen.models import ListenChunk, SummaryState
from listen.summaries import get_pending_chunks, summarize_next_window
from translation.models import Session, SessionState, SessionType
from translation.sessions import save_session

logger = logging.getLogger(__name__)

ABANDONMENT_TIMEOUT = timedelta(minutes=10)
SUMMARY_RETRY_PERIOD = timedelta(hours=24)
# A phone that went offline before its first chunk may still hold the whole recording.
EMPTY_SESSION_RETENTION = timedelta(days=30)


@shared_task
def summarize_pending_chunks(session_id: UUID) -> None:
    try:
        while summarize_next_window(session_id):
            pass
    except EngineError as error:
        logger.warning("summary failed for session_id=%s: %s", session_id, error)
        get_pending_chunks(session_id).update(summary_state=SummaryState.FAILED)


def request_summary(session: Session) -> None:
    """Queue a summary of the speech that no summary covers yet, if there is any."""
    unsummarized_chunks = session.listen_chunks.filter(summary_state__isnull=False)
    if unsummarized_chunks.update(summary_state=SummaryState.PENDING):
        transaction.on_commit(lambda: summarize_pending_chunks.delay(session.id), robust=True)


def finish_session(session: Session) -> None:
    """Save the session and queue its final summary. A session without speech stays out of History."""
    if session.state == SessionState.ACTIVE and session.utterances.exists():
        save_session(user_id=session.user_id, session_id=session.id)
    request_summary(session)


@shared_task
def finish_abandoned_sessions() -> None:
    """Finish the sessions that were never stopped, and those whose final summary failed or was lost."""
    now = timezone.now()
    idle_sessions = Session.objects.filter(type=SessionType.LISTEN, updated_at__lte=now - ABANDONMENT_TIMEOUT)
    unsummarized_sessions = idle_sessions.filter(
        id__in=ListenChunk.objects.filter(summary_state__isnull=False).values("session_id"),
        updated_at__gt=now - SUMMARY_RETRY_PERIOD,
    )
    for session in idle_sessions.filter(state=SessionState.ACTIVE).union(unsummarized_sessions):
        finish_session(session)


@shared_task
def delete_empty_sessions() -> None:
    Session.objects.filter(
        type=SessionType.LISTEN,
        state=SessionState.ACTIVE,
        utterances=None,
        updated_at__lte=timezone.now() - EMPTY_SESSION_RETENTION,
    ).delete()
