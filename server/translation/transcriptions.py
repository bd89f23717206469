from datetime import timedelta
from uuid import UUID

from accounts.rate_limits import RateLimit, enforce_rate_limit
from config.database import release_database_connection
from engine.languages import LangCode
from engine.loader import get_engine

TRANSCRIPTIONS_PER_USER = RateLimit("transcriptions_per_user", max_count=60, window=timedelta(minutes=1))


def transcribe_clip(*, user_id: UUID, audio: bytes, language: LangCode | None) -> str:
    enforce_rate_limit(TRANSCRIPTIONS_PER_USER, user_id)
    release_database_connection()
    return get_engine().transcribe_audio(audio, language)
