"""Turns each client frame into exactly one reply frame."""

from django.db.models import F

from accounts.models import DeviceToken, User
from accounts.tokens import resolve_token
from config.error_handlers import convert_to_api_error
from config.errors import InvalidRequestError, NotAuthenticatedError
from rooms.events import CLIENT_EVENT_SERIALIZERS, SendEventSerializer, decode_event, encode_event
from rooms.sending import send_message


def authenticate_token(raw_token: str) -> DeviceToken:
    token = resolve_token(raw_token)
    if token is None:
        raise NotAuthenticatedError("bearer token is unknown or revoked")
    return token


def handle_frame(frame: str, raw_token: str) -> str:
    """Return the reply, or raise NotAuthenticatedError when the token was revoked after the handshake."""
    client_id = None
    try:
        event = decode_event(frame)
        client_id = event.get("clientId")
        return handle_event(event, authenticate_token(raw_token).user)
    except Exception as exception:
        error = convert_to_api_error(exception)
        if error is None or isinstance(error, NotAuthenticatedError):
            raise
        return encode_event("error", client_id=client_id if isinstance(client_id, str) else None, **error.build_body())


def handle_event(event: dict[str, object], user: User) -> str:
    match event.get("type"):
        case "send":
            return handle_send(event, user)
        case "heartbeat":
            return handle_heartbeat(user)
        case _:
            raise InvalidRequestError(f"type must be one of {list(CLIENT_EVENT_SERIALIZERS)}")


def handle_send(event: dict[str, object], user: User) -> str:
    serializer = SendEventSerializer(data=event)
    serializer.is_valid(raise_exception=True)
    fields = serializer.validated_data
    message = send_message(room_id=fields["room_id"], sender=user, client_id=fields["client_id"], text=fields["text"])
    return encode_event("ack", message=message)


def handle_heartbeat(user: User) -> str:
    rooms = user.memberships.values(
        "room_id",
        "last_read_sequence",
        last_sequence=F("room__last_sequence"),
        history_version=F("room__history_version"),
    )
    return encode_event("heartbeat_ack", rooms=rooms)
