from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from config.errors import NotFoundError
from rooms.localized_messages import LocalizedMessage
from rooms.models import Membership, Message, Room
from rooms.translations import localize_on_demand

PAGE_SIZE = 50


@dataclass
class MessagePage:
    messages: list[LocalizedMessage]
    has_more: bool
    history_version: int


def select_readable_messages(user: User) -> QuerySet[Message]:
    return Message.objects.filter(room__memberships__user=user)


def get_sequence(room: Room, message_id: UUID) -> int:
    sequence = room.messages.filter(id=message_id).values_list("sequence", flat=True).first()
    if sequence is None:
        raise NotFoundError(f"room_id={room.id} has no message_id={message_id}")
    return sequence


def get_message_page(
    membership: Membership, *, before: UUID | None = None, after: UUID | None = None, unread: bool = False
) -> MessagePage:
    room = membership.room
    if after or unread:
        first_sequence = (get_sequence(room, after) if after else membership.last_read_sequence) + 1
        # last_sequence was read with the membership, so the page has no message sent after a removal.
        last_sequence = min(first_sequence + PAGE_SIZE - 1, room.last_sequence)
        has_more = last_sequence < room.last_sequence
    else:
        last_sequence = get_sequence(room, before) - 1 if before else room.last_sequence
        first_sequence = last_sequence - PAGE_SIZE + 1
        has_more = first_sequence > 1
    messages = room.messages.filter(sequence__range=(first_sequence, last_sequence)).order_by("sequence")
    return MessagePage(localize_on_demand(messages, membership.language), has_more, room.history_version)


def mark_read(membership: Membership, message_id: UUID) -> None:
    """Move the read position forward to `message_id`. It never moves back."""
    sequence = get_sequence(membership.room, message_id)
    Membership.objects.filter(id=membership.id, last_read_sequence__lt=sequence).update(
        last_read_sequence=sequence, last_read_at=timezone.now()
    )
