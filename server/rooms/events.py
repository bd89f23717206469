"""The WebSocket's events. These serializers both process the frames and describe them in openapi.yaml."""

import json

from rest_framework import serializers

from config.errors import get_error_codes
from config.fields import NormalizedTextField
from rooms.models import MAX_CLIENT_ID_LENGTH
from rooms.serializers import MessageSerializer, RoomPositionSerializer
from translation.models import MAX_TEXT_LENGTH


class EventSerializer(serializers.Serializer[object]):
    type = serializers.CharField()


class SendEventSerializer(EventSerializer):
    """Answered by `ack` or `error`. Sending the same `clientId` again stores no second message."""

    roomId = serializers.UUIDField(source="room_id")
    clientId = serializers.CharField(source="client_id", max_length=MAX_CLIENT_ID_LENGTH, trim_whitespace=False)
    text = NormalizedTextField(max_length=MAX_TEXT_LENGTH)


class HeartbeatEventSerializer(EventSerializer):
    """Answered by `heartbeat_ack` or `error`. Send one on connect, then at least every 30 seconds."""


class AckEventSerializer(EventSerializer):
    """The message is stored."""

    clientId = serializers.CharField(source="message.client_id")
    message = MessageSerializer()


class ErrorEventSerializer(EventSerializer):
    """A frame was refused, and the socket stays open.

    A send can succeed later after `rate_limited` or `service_unavailable`,
    but not after `invalid_request` or `not_a_member`.
    """

    code = serializers.ChoiceField(get_error_codes())
    detail = serializers.CharField()
    clientId = serializers.CharField(source="client_id", allow_null=True)


class HeartbeatAckEventSerializer(EventSerializer):
    """Lists all of the caller's rooms, so a cached room that is absent was left, removed or deleted."""

    rooms = RoomPositionSerializer(many=True)


class RoomMessageEventSerializer(EventSerializer):
    """A new message, or a known one whose translation has finished or failed. The sender gets it too."""

    message = MessageSerializer()


class RoomChangedEventSerializer(EventSerializer):
    """The members, their languages, the owner, the join code or `historyVersion` changed: refetch the room."""

    roomId = serializers.UUIDField(source="room_id")


class MemberRemovedEventSerializer(EventSerializer):
    """The caller was removed from the room, or left it. The other members get `room_changed`."""

    roomId = serializers.UUIDField(source="room_id")


class RoomDeletedEventSerializer(EventSerializer):
    roomId = serializers.UUIDField(source="room_id")


CLIENT_EVENT_SERIALIZERS: dict[str, type[EventSerializer]] = {
    "send": SendEventSerializer,
    "heartbeat": HeartbeatEventSerializer,
}
# Shared instances, because constructing a serializer costs more than encoding an event with it.
SERVER_EVENT_SERIALIZERS: dict[str, EventSerializer] = {
    "ack": AckEventSerializer(),
    "error": ErrorEventSerializer(),
    "heartbeat_ack": HeartbeatAckEventSerializer(),
    "message": RoomMessageEventSerializer(),
    "room_changed": RoomChangedEventSerializer(),
    "member_removed": MemberRemovedEventSerializer(),
    "room_deleted": RoomDeletedEventSerializer(),
}


def encode_event(event_type: str, **fields: object) -> str:
    return json.dumps(SERVER_EVENT_SERIALIZERS[event_type].to_representation({"type": event_type, **fields}))


def decode_event(frame: str) -> dict[str, object]:
    """Return an event with no `type` when `frame` is not a JSON object."""
    try:
        event = json.loads(frame)
    except (ValueError, RecursionError):
        return {}
    return event if isinstance(event, dict) else {}
