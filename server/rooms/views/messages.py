from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from rooms.reading import get_message_page, mark_read, select_readable_messages
from rooms.serializers import (
    MarkReadSerializer,
    MessageLookupSerializer,
    MessagePageQuerySerializer,
    MessagePageSerializer,
    MessageSerializer,
    RoomSerializer,
)
from rooms.services import get_own_membership
from rooms.translations import localize_on_demand, retry_failed_translation
from rooms.views.rooms import build_room_response


class MessageListView(APIView):
    @extend_schema(
        operation_id="listMessages", parameters=[MessagePageQuerySerializer], responses=MessagePageSerializer
    )
    def get(self, request: Request, room_id: UUID) -> Response:
        """Up to 50 messages, by default the newest. Starts each missing translation into the caller's language."""
        membership = get_own_membership(room_id=room_id, user=get_request_user(request))
        query = MessagePageQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        return Response(MessagePageSerializer(get_message_page(membership, **query.validated_data)).data)


class MarkReadView(APIView):
    @extend_schema(operation_id="markRead", request=MarkReadSerializer, responses=RoomSerializer)
    def post(self, request: Request, room_id: UUID) -> Response:
        """Moves the read position forward to `messageId`. Neither fetching nor sending moves it."""
        membership = get_own_membership(room_id=room_id, user=get_request_user(request))
        serializer = MarkReadSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        mark_read(membership, **serializer.validated_data)
        return build_room_response(request, room_id)


class MessageLookupView(APIView):
    @extend_schema(
        operation_id="lookUpMessages", request=MessageLookupSerializer, responses=MessageSerializer(many=True)
    )
    def post(self, request: Request) -> Response:
        """Refetches messages of any of the caller's rooms, such as those still pending. Other ids are omitted."""
        user = get_request_user(request)
        serializer = MessageLookupSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        messages = select_readable_messages(user).filter(id__in=serializer.validated_data["ids"]).order_by("sequence")
        return Response(MessageSerializer(localize_on_demand(messages, user.home_language), many=True).data)


class TranslateMessageView(APIView):
    @extend_schema(operation_id="translateMessageAgain", request=None, responses=MessageSerializer)
    def post(self, request: Request, message_id: UUID) -> Response:
        """Retries a failed translation into the caller's language. Any other translation is left as it is."""
        user = get_request_user(request)
        message = get_object_or_404(select_readable_messages(user), id=message_id)
        return Response(MessageSerializer(retry_failed_translation(message, user.home_language)).data)
