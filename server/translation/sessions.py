import textwrap
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from translation.models import Session, SessionState

DEFAULT_TITLE_LENGTH = 40
CONTEXT_TURN_COUNT = 4


def get_recent_texts(session: Session) -> list[str]:
    """Return the source text of the session's last turns, oldest first."""
    newest_first = session.utterances.reverse().values_list("source_text", flat=True)[:CONTEXT_TURN_COUNT]
    return list(newest_first)[::-1]


def build_default_title(text: str) -> str:
    """Return the first words of `text`, or its first characters in a script without spaces."""
    lines = textwrap.wrap(" ".join(text.split()), DEFAULT_TITLE_LENGTH)
    return f"{lines[0]}…" if len(lines) > 1 else "".join(lines)


@transaction.atomic
def save_session(*, user_id: UUID, session_id: UUID) -> Session:
    """Keep the session in History. Saving again changes nothing."""
    session = get_object_or_404(Session.objects.select_for_update(), id=session_id, user_id=user_id)
    if not session.title and (first_utterance := session.utterances.first()):
        session.title = build_default_title(first_utterance.source_text)
    session.state = SessionState.SAVED
    session.ended_at = session.ended_at or timezone.now()
    session.save(update_fields=["title", "state", "ended_at", "updated_at"])
    return session
