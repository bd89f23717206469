from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.errors import InvalidRequestError
from rooms.events import CLIENT_EVENT_SERIALIZERS, SERVER_EVENT_SERIALIZERS


class WebSocketSchemaView(APIView):
    """OpenAPI cannot describe a WebSocket, so this view presents its events as a request and a response."""

    @extend_schema(
        operation_id="exchangeEvents",
        request=PolymorphicProxySerializer("ClientEvent", {**CLIENT_EVENT_SERIALIZERS}, "type"),
        responses=PolymorphicProxySerializer("ServerEvent", {**SERVER_EVENT_SERIALIZERS}, "type"),
    )
    def post(self, request: Request) -> Response:
        """Describes the WebSocket at this path. Open it with the bearer header; a POST always fails.

        A frame is one JSON event. Each client event gets exactly one reply, in order. The other server events are
        pushes, which can be lost, repeated or reordered.

        Heartbeat: send `heartbeat` on connect, then at least every 30 seconds, and reconnect when no reply comes.
        Compare `heartbeat_ack` with the cached rooms, and refetch pending translations with POST /messages/lookup.

        Resume: on a sequence gap, or when `lastSequence` is ahead, call GET /rooms/{room_id}/messages with `after`
        set to the last contiguous message id, until `hasMore` is false.

        Close codes: 4401, the token is missing or revoked, so do not reconnect; 4408, no frame for 90 seconds.
        Reconnect after any code but 4401.
        """
        raise InvalidRequestError("/ws accepts only a WebSocket handshake")
