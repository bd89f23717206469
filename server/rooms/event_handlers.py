"""Turns each client frame into exactly one reply frame."""

from django.db.models import F

from accounts.models import DeviceToken, User
from accounts.tokens import hash_token, resolve_token
from config.error_handlers import convert_to_api_error
from config.errors import InvalidRequestError, NotAuthenticatedError
from rooms.events import CLIENT_EVENT_SERIALIZERS, SendEventSerializer, decode_event, encode_event
from rooms.models import Membership
from rooms.sending import send_message


def authenticate_token(raw_token: str) -> DeviceToken:
    token = resolve_token(raw_token)
    if token is None:
        raise NotAuthenticatedError("bearer token is unknown or revoked")
    return token


def handle_frame(frame: str, raw_token: str) -> str:
    """Return the reply, or raise NotAuthenticatedError when the token was revoked after the handshake."""
    event = decode_event(frame)
    try:
        return handle_event(event, raw_token)
    except Exception as exception:
        error = convert_to_api_error(exception)
        if error is None or isinstance(error, NotAuthenticatedError):
            raise
        client_id = event.get("clientId")
        return encode_event("error", client_id=client_id if isinstance(client_id, str) else None, **error.build_body())


def handle_event(event: dict[str, object], raw_token: str) -> str:
    if event.get("type") == "heartbeat":
        return handle_heartbeat(raw_token)
    user = authenticate_token(raw_token).user
    if event.get("type") == "send":
        return handle_send(event, user)
    raise InvalidRequestError(f"frame must be a JSON object with a type in {list(CLIENT_EVENT_SERIALIZERS)}")


def handle_send(event: dict[str, object], user: User) -> str:
    serializer = SendEventSerializer(data=event)
    serializer.is_valid(raise_exception=True)
    fields = serializer.validated_data
    message = send_message(room_id=fields["room_id"], sender=user, client_id=fields["client_id"], text=fields["text"])
    return encode_event("ack", message=message)


def handle_heartbeat(raw_token: str) -> str:
    # Most frames are heartbeats, so one query both checks the token and reads the rooms.
    rooms = Membership.objects.filter(user__device_tokens__digest=hash_token(raw_token)).values(
        "room_id",
        "last_read_sequence",
        last_sequence=F("room__last_sequence"),
        history_version=F("room__history_version"),
    )
    if not rooms:
        authenticate_token(raw_token)
    return encode_event("heartbeat_ack", rooms=rooms)
