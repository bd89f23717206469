"""A saved English-Vietnamese conversation. Its text is model-translated."""

from datetime import timedelta
from typing import NamedTuple
from uuid import uuid5

from django.utils import timezone

from accounts.models import User
from engine.languages import LangCode
from translation.models import Session, SessionState, SessionType, Speaker


class DemoTurn(NamedTuple):
    speaker: Speaker
    source_text: str
    translated_text: str
    idiom_note: str | None = None


TURNS = [
    DemoTurn(Speaker.A, "Excuse me, where is the station?", "Xin lỗi, nhà ga ở đâu ạ?"),
    DemoTurn(Speaker.B, "Đi thẳng rồi rẽ trái ở ngã tư.", "Go straight, then turn left at the crossroads."),
    DemoTurn(Speaker.A, "Is it hard to find?", "Có khó tìm không ạ?"),
    DemoTurn(
        Speaker.B,
        "Không, dễ như ăn kẹo.",
        "No, it's very easy.",
        "Literally “as easy as eating candy”: it takes no effort at all.",
    ),
]
TURN_INTERVAL = timedelta(seconds=30)
LANGUAGE_PAIR_BY_SPEAKER = {Speaker.A: (LangCode.EN, LangCode.VI), Speaker.B: (LangCode.VI, LangCode.EN)}


def seed_conversations(users_by_name: dict[str, User]) -> None:
    user = users_by_name["Sanne"]
    session_id = uuid5(user.id, "conversation")
    if Session.objects.filter(id=session_id).exists():
        return

    started_at = timezone.now() - timedelta(days=1)
    session = user.sessions.create(
        id=session_id,
        type=SessionType.CONVERSATION,
        title="Directions to the station",
        lang_a=LangCode.EN,
        lang_b=LangCode.VI,
        started_at=started_at,
        ended_at=started_at + len(TURNS) * TURN_INTERVAL,
        state=SessionState.SAVED,
    )
    for index, turn in enumerate(TURNS):
        source_lang, target_lang = LANGUAGE_PAIR_BY_SPEAKER[turn.speaker]
        session.utterances.create(
            **turn._asdict(),
            source_lang=source_lang,
            target_lang=target_lang,
            created_at=started_at + index * TURN_INTERVAL,
        )
