from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Case, Count, F, Func, IntegerField, OuterRef, QuerySet, Subquery, When

from accounts.models import User
from rooms.errors import NotAMemberError
from rooms.localized_messages import LocalizedMessage
from rooms.models import Membership, Message
from rooms.translations import localize_on_demand


@dataclass
class RoomSummary:
    """A room as one member sees it."""

    room_id: UUID
    name: str
    owner_id: UUID
    join_code: str | None
    created_at: datetime
    last_sequence: int
    history_version: int
    last_read_sequence: int
    unread_count: int
    member_count: int
    language_count: int
    last_message_id: UUID | None
    last_message: LocalizedMessage | None

    @property
    def last_activity_at(self) -> datetime:
        return self.last_message.sent_at if self.last_message else self.created_at


def list_rooms(user: User) -> list[RoomSummary]:
    rooms = summarize_rooms(user.memberships.all(), user)
    return sorted(rooms, key=lambda room: room.last_activity_at, reverse=True)


def get_room_summary(*, room_id: UUID, user: User) -> RoomSummary:
    rooms = summarize_rooms(user.memberships.filter(room_id=room_id), user)
    if not rooms:
        raise NotAMemberError(room_id)
    return rooms[0]


def summarize_rooms(memberships: QuerySet[Membership], user: User) -> list[RoomSummary]:
    members = Membership.objects.filter(room_id=OuterRef("room_id")).values("room_id")
    messages = Message.objects.filter(room_id=OuterRef("room_id"), sender__isnull=False)
    # Sequences are contiguous, so only own messages and tombstones need counting, however long the backlog is.
    backlog_size = F("room__last_sequence") - F("last_read_sequence")
    rows = memberships.values(
        "room_id",
        "last_read_sequence",
        name=F("room__name"),
        owner_id=F("room__owner_id"),
        join_code=Case(When(room__owner=user, then="room__join_code")),
        created_at=F("room__created_at"),
        last_sequence=F("room__last_sequence"),
        history_version=F("room__history_version"),
        unread_count=backlog_size - count_backlog(sender=user) - count_backlog(sender=None),
        member_count=Subquery(members.annotate(count=Count("*")).values("count")),
        language_count=Subquery(members.annotate(count=Count("language", distinct=True)).values("count")),
        last_message_id=Subquery(messages.order_by("-sequence").values("id")[:1]),
    )
    last_messages = Message.objects.filter(id__in=[row["last_message_id"] for row in rows])
    message_by_id = {message.id: message for message in localize_on_demand(last_messages, user.home_language)}
    return [RoomSummary(**row, last_message=message_by_id.get(row["last_message_id"])) for row in rows]


def count_backlog(*, sender: User | None) -> Subquery:
    """Build a subquery that counts the messages of `sender` after the outer membership's read position."""
    messages = Message.objects.filter(
        sender=sender, room_id=OuterRef("room_id"), sequence__gt=OuterRef("last_read_sequence")
    )
    return Subquery(messages.values(count=Func("sequence", function="COUNT", output_field=IntegerField())))
