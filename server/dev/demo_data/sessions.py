from datetime import timedelta
from uuid import uuid5

from django.utils import timezone

from accounts.models import User
from dev.demo_data.session_scripts import DEMO_SESSIONS, DemoSession
from listen.models import ListenChunkStatus
from translation.models import Session, SessionState, SessionType, Speaker

CHUNK_DURATION_MS = 5000


def seed_saved_sessions(users_by_name: dict[str, User]) -> None:
    user = users_by_name["Sanne"]
    for demo in DEMO_SESSIONS:
        started_at = timezone.now() - demo.age
        lang_a, lang_b = demo.languages
        session, is_new = user.sessions.get_or_create(
            id=uuid5(user.id, demo.title),
            defaults={
                "type": demo.type,
                "title": demo.title,
                "lang_a": lang_a,
                "lang_b": lang_b,
                "started_at": started_at,
                "ended_at": started_at + demo.duration,
                "summary": demo.overview,
                "state": SessionState.SAVED,
            },
        )
        if is_new:
            seed_transcript(session, demo)
            seed_window_summaries(session, demo)


def seed_transcript(session: Session, demo: DemoSession) -> None:
    for index, line in enumerate(demo.lines):
        offset = demo.duration * index / len(demo.lines)
        source_lang, target_lang = demo.languages[::-1] if line.speaker == Speaker.B else demo.languages
        utterance = session.utterances.create(
            **line._asdict(), source_lang=source_lang, target_lang=target_lang, created_at=session.started_at + offset
        )
        if demo.type == SessionType.LISTEN:
            session.listen_chunks.create(
                number=index,
                offset_ms=offset // timedelta(milliseconds=1),
                duration_ms=CHUNK_DURATION_MS,
                status=ListenChunkStatus.TRANSLATED,
                utterance=utterance,
            )


def seed_window_summaries(session: Session, demo: DemoSession) -> None:
    for index, text in enumerate(demo.window_summaries):
        offset = demo.duration * index / len(demo.window_summaries)
        session.summary_chunks.create(window_start=session.started_at + offset, text=text)
