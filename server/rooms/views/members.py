from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from rooms import services
from rooms.models import RemovedMember
from rooms.serializers import MemberSerializer, RemovedMemberSerializer


class MemberListView(APIView):
    @extend_schema(operation_id="listMembers", responses=MemberSerializer(many=True))
    def get(self, request: Request, room_id: UUID) -> Response:
        """The owner first, then the others by name."""
        room = services.get_own_membership(room_id=room_id, user=get_request_user(request)).room
        members = sorted(
            room.memberships.select_related("user"),
            key=lambda member: (member.user_id != room.owner_id, member.user.display_name.casefold()),
        )
        return Response(MemberSerializer(members, many=True).data)


class MemberView(APIView):
    @extend_schema(operation_id="removeMember", responses={204: None})
    def delete(self, request: Request, room_id: UUID, user_id: UUID) -> Response:
        """Owner only. The removed user cannot join again until the owner allows it."""
        services.remove_member(room_id=room_id, owner=get_request_user(request), user_id=user_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class LeaveRoomView(APIView):
    @extend_schema(operation_id="leaveRoom", request=None, responses={204: None})
    def post(self, request: Request, room_id: UUID) -> Response:
        """The owner gets `owner_cannot_leave`."""
        services.leave_room(room_id=room_id, user=get_request_user(request))
        return Response(status=HTTPStatus.NO_CONTENT)


class RemovedMemberListView(APIView):
    @extend_schema(operation_id="listRemovedMembers", responses=RemovedMemberSerializer(many=True))
    def get(self, request: Request, room_id: UUID) -> Response:
        """Owner only."""
        services.check_ownership(room_id=room_id, user=get_request_user(request))
        removed_members = RemovedMember.objects.filter(room_id=room_id).select_related("user").order_by("-removed_at")
        return Response(RemovedMemberSerializer(removed_members, many=True).data)


class RemovedMemberView(APIView):
    @extend_schema(operation_id="allowRejoin", responses={204: None})
    def delete(self, request: Request, room_id: UUID, user_id: UUID) -> Response:
        """Owner only. Lets the removed user join with the room's code again."""
        services.allow_rejoin(room_id=room_id, owner=get_request_user(request), user_id=user_id)
        return Response(status=HTTPStatus.NO_CONTENT)
