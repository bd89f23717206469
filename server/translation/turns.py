"""One Voice or Conversation turn: transcribe, detect the language, translate, store."""

import time
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db import transaction

from accounts.rate_limits import RateLimit, enforce_rate_limit
from accounts.services import lock_user
from config.database import release_database_connection
from config.errors import NotFoundError
from engine.interface import REQUEST_TIMEOUT_SECONDS, Translation
from engine.languages import LangCode
from engine.loader import get_engine
from translation.errors import SameLanguageError
from translation.models import Session, SessionState, Speaker, Utterance
from translation.sessions import get_recent_texts

TURNS_PER_USER = RateLimit("turns_per_user", max_count=60, window=timedelta(minutes=1))


@dataclass(frozen=True)
class Turn:
    """Has either `text` or `audio`. With `source_lang=None`, the language is detected."""

    id: UUID
    user_id: UUID
    session_id: UUID
    session_type: str
    speaker: str
    target_lang: LangCode
    source_lang: LangCode | None = None
    text: str = ""
    audio: bytes = b""


@dataclass(frozen=True)
class TranslatedTurn:
    utterance: Utterance
    status = "translated"


@dataclass(frozen=True)
class LanguageUncertainTurn:
    source_text: str
    candidate_langs: tuple[LangCode, ...]
    status = "language_uncertain"


@dataclass(frozen=True)
class SameLanguageTurn:
    source_text: str
    status = "same_language"


TurnResult = TranslatedTurn | LanguageUncertainTurn | SameLanguageTurn


def translate_turn(turn: Turn) -> TurnResult:
    """Translate and store the turn. A repeated `turn.id` returns the utterance that was stored first."""
    deadline = time.monotonic() + REQUEST_TIMEOUT_SECONDS
    if utterance := Utterance.objects.filter(id=turn.id, session__user_id=turn.user_id).first():
        return TranslatedTurn(utterance)
    if turn.source_lang == turn.target_lang:
        raise SameLanguageError(f"sourceLang and targetLang are both {turn.target_lang}")
    enforce_rate_limit(TURNS_PER_USER, turn.user_id)
    context = load_context(turn)

    release_database_connection()
    engine = get_engine()
    source_text = turn.text or engine.transcribe_audio(turn.audio, turn.source_lang)
    source_lang = turn.source_lang
    if source_lang is None:
        detection = engine.detect_language(source_text)
        source_lang = detection.accepted_language
        if source_lang is None:
            return LanguageUncertainTurn(source_text, detection.candidates)
        if source_lang == turn.target_lang:
            return SameLanguageTurn(source_text)
    translation = engine.translate_text(
        source_text,
        source_lang=source_lang,
        target_lang=turn.target_lang,
        context=context,
        timeout_seconds=deadline - time.monotonic(),
    )
    return TranslatedTurn(store_utterance(turn, source_text, source_lang, translation))


def check_session_access(turn: Turn, session: Session) -> None:
    if session.user_id != turn.user_id or session.type != turn.session_type:
        raise NotFoundError(f"user has no {turn.session_type} session {turn.session_id} for utterance {turn.id}")


def load_context(turn: Turn) -> list[str]:
    session = Session.objects.filter(id=turn.session_id).first()
    if session is None:
        return []
    check_session_access(turn, session)
    return get_recent_texts(session)


@transaction.atomic
def store_utterance(turn: Turn, source_text: str, source_lang: LangCode, translation: Translation) -> Utterance:
    user = lock_user(turn.user_id)
    lang_a, lang_b = (turn.target_lang, source_lang) if turn.speaker == Speaker.B else (source_lang, turn.target_lang)
    session, _ = Session.objects.select_for_update().get_or_create(
        id=turn.session_id, defaults={"user": user, "type": turn.session_type, "lang_a": lang_a, "lang_b": lang_b}
    )
    utterance, is_new = Utterance.objects.get_or_create(
        id=turn.id,
        defaults={
            "session": session,
            "speaker": turn.speaker,
            "source_text": source_text,
            "source_lang": source_lang,
            "translated_text": translation.text,
            "target_lang": turn.target_lang,
            "idiom_note": translation.idiom_note,
        },
    )
    # Clients choose both ids, so either can belong to another user.
    check_session_access(turn, utterance.session)
    if is_new and session.state == SessionState.SAVED:
        session.ended_at = utterance.created_at
        session.save(update_fields=["ended_at", "updated_at"])
    return utterance
