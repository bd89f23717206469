import tomllib
from datetime import timedelta
from pathlib import Path
from uuid import NAMESPACE_URL, uuid5

from django.utils import timezone
from pydantic import BaseModel

from accounts.models import User
from dev.demo_data.accounts import TEST_LOGINS
from rooms.models import Room, TranslationStatus

ROOMS_PATH = Path(__file__).with_suffix(".toml")
LANGUAGE_BY_NAME = {login.display_name: login.home_language for login in TEST_LOGINS}


class DemoMessage(BaseModel):
    sender: str
    age_minutes: int
    texts: dict[str, str]
    idiom_notes: dict[str, str] = {}


class DemoRoom(BaseModel):
    name: str
    join_code: str
    members: list[str]
    unread_count: int = 0
    messages: list[DemoMessage]


def seed_rooms(users_by_name: dict[str, User]) -> None:
    for fields in tomllib.loads(ROOMS_PATH.read_text(encoding="utf-8"))["rooms"]:
        seed_room(DemoRoom(**fields), users_by_name)


def seed_room(demo_room: DemoRoom, users_by_name: dict[str, User]) -> None:
    room, is_created = Room.objects.get_or_create(
        id=uuid5(NAMESPACE_URL, f"tolka://join/{demo_room.join_code}"),
        defaults={
            "name": demo_room.name,
            "owner": users_by_name[demo_room.members[0]],
            "join_code": demo_room.join_code,
            "last_sequence": len(demo_room.messages),
        },
    )
    if not is_created:
        return

    for name in demo_room.members:
        user = users_by_name[name]
        last_read_sequence = room.last_sequence - (demo_room.unread_count if name == "Sanne" else 0)
        room.memberships.create(user=user, language=user.home_language, last_read_sequence=last_read_sequence)
    for sequence, demo_message in enumerate(demo_room.messages, start=1):
        seed_message(demo_message, room, sequence, users_by_name[demo_message.sender])


def seed_message(demo_message: DemoMessage, room: Room, sequence: int, sender: User) -> None:
    source_lang = LANGUAGE_BY_NAME[demo_message.sender]
    message = room.messages.create(
        sequence=sequence,
        sender=sender,
        client_id=f"demo-{sequence}",
        text=demo_message.texts[source_lang],
        source_lang=source_lang,
        sent_at=timezone.now() - timedelta(minutes=demo_message.age_minutes),
    )
    for language in demo_message.texts.keys() - {source_lang}:
        message.translations.create(
            language=language,
            status=TranslationStatus.TRANSLATED,
            text=demo_message.texts[language],
            idiom_note=demo_message.idiom_notes.get(language),
        )
