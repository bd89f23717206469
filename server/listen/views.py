from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from listen.models import ListenChunk, ListenChunkStatus
from listen.serializers import (
    ListenChunkSerializer,
    ListenGapSerializer,
    ListenSessionSerializer,
    ListenStartSerializer,
)
from listen.services import add_chunk, start_session
from listen.summaries import load_summary_snapshot
from listen.tasks import finish_session, request_summary
from translation.models import Session, SessionType


def get_listen_session(request: Request, session_id: UUID) -> Session:
    return get_object_or_404(get_request_user(request).sessions, id=session_id, type=SessionType.LISTEN)


def build_session_response(session: Session) -> Response:
    return Response(ListenSessionSerializer(load_summary_snapshot(session.id)).data)


class ListenStartView(APIView):
    @extend_schema(request=ListenStartSerializer, responses=ListenSessionSerializer)
    def post(self, request: Request) -> Response:
        """Start a session that translates into the home language. A repeated id returns the first session."""
        serializer = ListenStartSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        session = start_session(user_id=get_request_user(request).id, **serializer.validated_data)
        return build_session_response(session)


class ListenSessionView(APIView):
    @extend_schema(responses=ListenSessionSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        """Return the summary card."""
        return build_session_response(get_listen_session(request, pk))


class ListenChunkView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(request=ListenChunkSerializer, responses=ListenChunkSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Transcribe and translate a chunk, also after the session was saved. Idempotent by `number`.

        Retry after `engine_unavailable` or `rate_limited`. An offset of 3 hours gives `listen_limit_reached`.
        """
        session = get_listen_session(request, pk)
        serializer = ListenChunkSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        audio = serializer.validated_data.pop("audio").read()
        chunk = add_chunk(ListenChunk(session=session, **serializer.validated_data), audio)
        return Response(ListenChunkSerializer(chunk).data)


class ListenGapView(APIView):
    @extend_schema(request=ListenGapSerializer, responses=ListenChunkSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Record that capture was interrupted. Idempotent by `number`."""
        session = get_listen_session(request, pk)
        serializer = ListenGapSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        chunk = add_chunk(
            ListenChunk(session=session, status=ListenChunkStatus.INTERRUPTED, **serializer.validated_data)
        )
        return Response(ListenChunkSerializer(chunk).data)


class ListenSummaryView(APIView):
    @extend_schema(request=None, responses=ListenSessionSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Summarize, in the background, the speech uploaded since the last summary."""
        session = get_listen_session(request, pk)
        request_summary(session)
        return build_session_response(session)


class ListenStopView(APIView):
    @extend_schema(request=None, responses=ListenSessionSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Save the session and write its final summary in the background. Idempotent.

        A session without any speech is not saved, and keeps the state `active`.
        """
        session = get_listen_session(request, pk)
        finish_session(session)
        return build_session_response(session)
