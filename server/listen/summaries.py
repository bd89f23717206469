from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db import models, transaction
from django.shortcuts import get_object_or_404

from config.database import release_database_connection
from engine.interface import Summary
from engine.languages import LangCode
from engine.loader import get_engine
from listen.models import ListenChunk, SummaryChunk, SummaryState
from listen.windows import TranscriptLine, join_lines, select_next_window
from translation.models import Session


class SummaryStatus(models.TextChoices):
    READY = "ready"
    PENDING = "pending"
    FAILED = "failed"


@dataclass(frozen=True)
class SummarySnapshot:
    session: Session
    status: SummaryStatus
    latest_summary: SummaryChunk | None


def get_target_lang(session: Session) -> LangCode:
    return LangCode(session.lang_b or session.lang_a)


def get_pending_chunks(session_id: UUID) -> models.QuerySet[ListenChunk]:
    return ListenChunk.objects.filter(session_id=session_id, summary_state=SummaryState.PENDING)


def get_summary_status(session_id: UUID) -> SummaryStatus:
    if get_pending_chunks(session_id).exists():
        return SummaryStatus.PENDING
    if ListenChunk.objects.filter(session_id=session_id, summary_state=SummaryState.FAILED).exists():
        return SummaryStatus.FAILED
    return SummaryStatus.READY


def load_summary_snapshot(session_id: UUID) -> SummarySnapshot:
    # The status is read first: a client that sees READY stops polling, so the text must be at least as new.
    status = get_summary_status(session_id)
    session = get_object_or_404(Session, id=session_id)
    return SummarySnapshot(session, status, session.summary_chunks.last())


def summarize_next_window(session_id: UUID) -> bool:
    """Return False when nothing is pending, or when another task stored this window first and so continues."""
    session = Session.objects.filter(id=session_id).first()
    rows = get_pending_chunks(session_id).values_list("number", "offset_ms", "utterance__source_text")
    if session is None or not rows:
        return False
    window = select_next_window([TranscriptLine._make(row) for row in rows])
    release_database_connection()
    summary = get_engine().summarize_transcript(
        join_lines(window), previous_overview=session.summary or "", language=get_target_lang(session)
    )
    return store_summary(session, window, summary)


@transaction.atomic
def store_summary(snapshot: Session, window: list[TranscriptLine], summary: Summary) -> bool:
    """Store `summary`, unless another task has changed the overview or covered `window` since `snapshot` was read."""
    session = Session.objects.select_for_update().filter(id=snapshot.id, summary=snapshot.summary).first()
    chunks = get_pending_chunks(snapshot.id).filter(number__in=[line.number for line in window])
    if session is None or chunks.count() != len(window):
        return False
    chunks.update(summary_state=None)
    SummaryChunk.objects.create(
        session=session,
        window_start=session.started_at + timedelta(milliseconds=window[0].offset_ms),
        text=summary.window_summary,
    )
    session.summary = summary.overview
    session.save()
    return True
