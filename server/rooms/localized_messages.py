from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import F, FilteredRelation, Q, QuerySet

from rooms.models import Message

MESSAGE_FIELD_NAMES = ("id", "room_id", "sequence", "sender_id", "client_id", "text", "source_lang", "sent_at")


@dataclass
class LocalizedMessage:
    """A message with its translation into one reader's `language`."""

    id: UUID
    room_id: UUID
    sequence: int
    sender_id: UUID | None
    sender_name: str | None
    client_id: str | None
    text: str
    source_lang: str
    sent_at: datetime
    language: str
    translation_status: str | None = None
    translated_text: str | None = None
    idiom_note: str | None = None

    @property
    def translations(self) -> dict[str, str]:
        return {} if self.translated_text is None else {self.language: self.translated_text}

    @property
    def is_translation_missing(self) -> bool:
        return self.translation_status is None and self.sender_id is not None and self.source_lang != self.language


def localize_original(message: Message) -> LocalizedMessage:
    """Return `message` as readers of its source language see it."""
    return LocalizedMessage(
        **{name: getattr(message, name) for name in MESSAGE_FIELD_NAMES},
        sender_name=message.sender.display_name if message.sender else None,
        language=message.source_lang,
    )


def localize_messages(messages: QuerySet[Message], language: str) -> list[LocalizedMessage]:
    translation = FilteredRelation("translations", condition=Q(translations__language=language))
    rows = messages.annotate(translation=translation).values(
        *MESSAGE_FIELD_NAMES,
        sender_name=F("sender__display_name"),
        translation_status=F("translation__status"),
        translated_text=F("translation__text"),
        idiom_note=F("translation__idiom_note"),
    )
    return [LocalizedMessage(language=language, **row) for row in rows]
