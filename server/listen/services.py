from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.rate_limits import RateLimit, enforce_rate_limit
from accounts.services import lock_user
from config.errors import NotFoundError
from engine.languages import LangCode
from listen.errors import ListenLimitReachedError
from listen.models import MAX_RECORDING_MS, ListenChunk, SummaryState
from listen.tasks import finish_session
from listen.transcription import interpret_audio
from translation.models import Session, SessionType
from translation.sessions import build_default_title

# Far above the rate of live speech, so that a phone can upload its offline queue quickly.
LISTEN_WRITES_PER_USER = RateLimit("listen_writes_per_user", max_count=300, window=timedelta(minutes=1))


def start_session(*, user_id: UUID, session_id: UUID, source_lang: LangCode) -> Session:
    enforce_rate_limit(LISTEN_WRITES_PER_USER, user_id)
    with transaction.atomic():
        user = lock_user(user_id)
        session, _ = Session.objects.get_or_create(
            id=session_id,
            defaults={"user": user, "type": SessionType.LISTEN, "lang_a": source_lang, "lang_b": user.home_language},
        )
    if session.user_id != user_id or session.type != SessionType.LISTEN:
        raise NotFoundError(f"user has no listen session {session_id}")
    return session


def add_chunk(chunk: ListenChunk, audio: bytes | None = None) -> ListenChunk:
    """Store `chunk` with the speech in `audio`. A repeated number returns the chunk that was stored first.

    A saved session still accepts chunks, because a phone can come back online after the server has saved it.
    """
    session = chunk.session
    if stored_chunk := session.listen_chunks.filter(number=chunk.number).first():
        return stored_chunk
    enforce_rate_limit(LISTEN_WRITES_PER_USER, session.user_id)
    if chunk.offset_ms >= MAX_RECORDING_MS:
        finish_session(session)
        raise ListenLimitReachedError(f"offsetMs {chunk.offset_ms} is not below {MAX_RECORDING_MS=}")
    chunk.duration_ms = min(chunk.duration_ms, MAX_RECORDING_MS - chunk.offset_ms)
    if audio is not None:
        chunk.status, chunk.utterance = interpret_audio(session, audio)
    stored_chunk = store_chunk(chunk)
    if stored_chunk.end_ms == MAX_RECORDING_MS:
        finish_session(session)
    return stored_chunk


@transaction.atomic
def store_chunk(chunk: ListenChunk) -> ListenChunk:
    session = get_object_or_404(Session.objects.select_for_update(), id=chunk.session_id)
    # A retry can overtake the request that timed out while the models were working.
    if stored_chunk := session.listen_chunks.filter(number=chunk.number).first():
        return stored_chunk
    if chunk.utterance:
        chunk.utterance.created_at = session.started_at + timedelta(milliseconds=chunk.offset_ms)
        chunk.utterance.save()
        chunk.summary_state = SummaryState.UNREQUESTED
        session.title = session.title or build_default_title(chunk.utterance.translated_text)
    chunk.save()
    chunk_ended_at = session.started_at + timedelta(milliseconds=chunk.end_ms)
    session.ended_at = max(chunk_ended_at, session.ended_at or session.started_at)
    session.save()
    return chunk
