"""Sends events to users' sockets after the current transaction commits. Any push can be lost."""

from collections.abc import Iterable, Mapping
from typing import TypedDict, cast
from uuid import UUID

from channels.layers import get_channel_layer
from django.db import transaction

from config.channel_layer import MulticastRedisChannelLayer
from rooms.events import encode_event
from rooms.localized_messages import LocalizedMessage
from rooms.models import Room


class RoomPush(TypedDict):
    """`type` names a method of RoomConsumer, and `frame` is the encoded event for the client."""

    type: str
    room_id: str
    frame: str


class TokensRevokedPush(TypedDict):
    type: str
    token_ids: list[str]


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def push_message(message: LocalizedMessage, user_ids: Iterable[UUID]) -> None:
    frame = encode_event("message", message=message)
    push_on_commit(RoomPush(type="forward_event", room_id=str(message.room_id), frame=frame), user_ids)


def push_room_changed(room: Room) -> None:
    frame = encode_event("room_changed", room_id=room.id)
    member_ids = room.memberships.values_list("user_id", flat=True)
    push_on_commit(RoomPush(type="forward_event", room_id=str(room.id), frame=frame), member_ids)


def push_member_removed(room: Room, user_id: UUID) -> None:
    frame = encode_event("member_removed", room_id=room.id)
    push_on_commit(RoomPush(type="end_membership", room_id=str(room.id), frame=frame), [user_id])


def push_room_deleted(room: Room) -> None:
    frame = encode_event("room_deleted", room_id=room.id)
    member_ids = room.memberships.values_list("user_id", flat=True)
    push_on_commit(RoomPush(type="end_membership", room_id=str(room.id), frame=frame), member_ids)


def push_tokens_revoked(user_id: UUID, token_ids: list[UUID]) -> None:
    push_on_commit(TokensRevokedPush(type="close_if_revoked", token_ids=list(map(str, token_ids))), [user_id])


def push_on_commit(push: Mapping[str, object], user_ids: Iterable[UUID]) -> None:
    groups = [get_user_group(user_id) for user_id in user_ids]
    channel_layer = cast(MulticastRedisChannelLayer, get_channel_layer())
    transaction.on_commit(lambda: channel_layer.send_to_groups(groups, push), robust=True)
