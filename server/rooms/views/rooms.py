from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.rate_limits import RateLimit, enforce_rate_limit
from rooms import services
from rooms.room_list import get_room_summary, list_rooms
from rooms.serializers import CreateRoomSerializer, JoinRoomSerializer, RoomSerializer, TransferOwnershipSerializer

CREATE_RATE_LIMIT = RateLimit("create_room", max_count=30, window=timedelta(hours=1))
JOIN_RATE_LIMIT = RateLimit("join_room", max_count=20, window=timedelta(minutes=15))


def build_room_response(request: Request, room_id: UUID, status: HTTPStatus = HTTPStatus.OK) -> Response:
    return Response(RoomSerializer(get_room_summary(room_id=room_id, user=get_request_user(request))).data, status)


class RoomListView(APIView):
    @extend_schema(operation_id="listRooms", responses=RoomSerializer(many=True))
    def get(self, request: Request) -> Response:
        """All of the caller's rooms, most recently active first."""
        return Response(RoomSerializer(list_rooms(get_request_user(request)), many=True).data)

    @extend_schema(operation_id="createRoom", request=CreateRoomSerializer, responses={201: RoomSerializer})
    def post(self, request: Request) -> Response:
        user = get_request_user(request)
        serializer = CreateRoomSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        enforce_rate_limit(CREATE_RATE_LIMIT, user.id)
        room = services.create_room(owner=user, **serializer.validated_data)
        return build_room_response(request, room.id, HTTPStatus.CREATED)


class JoinRoomView(APIView):
    @extend_schema(operation_id="joinRoom", request=JoinRoomSerializer, responses=RoomSerializer)
    def post(self, request: Request) -> Response:
        """Idempotent. Errors: `room_not_found`, `room_full`, `removed_from_room`, `rate_limited`."""
        user = get_request_user(request)
        serializer = JoinRoomSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        enforce_rate_limit(JOIN_RATE_LIMIT, user.id)
        room = services.join_room(user=user, **serializer.validated_data)
        return build_room_response(request, room.id)


class RoomView(APIView):
    @extend_schema(operation_id="getRoom", responses=RoomSerializer)
    def get(self, request: Request, room_id: UUID) -> Response:
        """Every endpoint of a room gives a non-member `not_a_member`, also when the room was deleted."""
        return build_room_response(request, room_id)

    @extend_schema(operation_id="deleteRoom", responses={204: None})
    def delete(self, request: Request, room_id: UUID) -> Response:
        """Owner only."""
        services.delete_room(room_id=room_id, owner=get_request_user(request))
        return Response(status=HTTPStatus.NO_CONTENT)


class JoinCodeView(APIView):
    @extend_schema(operation_id="replaceJoinCode", request=None, responses=RoomSerializer)
    def post(self, request: Request, room_id: UUID) -> Response:
        """Owner only. The previous code stops working."""
        services.replace_join_code(room_id=room_id, owner=get_request_user(request))
        return build_room_response(request, room_id)


class RoomOwnerView(APIView):
    @extend_schema(operation_id="transferOwnership", request=TransferOwnershipSerializer, responses=RoomSerializer)
    def put(self, request: Request, room_id: UUID) -> Response:
        """Owner only. The caller stays a member."""
        serializer = TransferOwnershipSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        services.transfer_ownership(room_id=room_id, owner=get_request_user(request), **serializer.validated_data)
        return build_room_response(request, room_id)
