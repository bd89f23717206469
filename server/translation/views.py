from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import JSONParser, MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from translation.serializers import (
    TURN_RESULT_SCHEMA,
    TURN_SERIALIZER_BY_STATUS,
    TranscriptionSerializer,
    TurnSerializer,
)
from translation.sessions import save_session
from translation.transcriptions import transcribe_clip
from translation.turns import Turn, translate_turn


class UtteranceView(APIView):
    parser_classes = [JSONParser, MultiPartParser]

    @extend_schema(request=TurnSerializer, responses=TURN_RESULT_SCHEMA)
    def post(self, request: Request) -> Response:
        """Translate one typed or spoken turn. The clip is not stored."""
        serializer = TurnSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        result = translate_turn(Turn(user_id=get_request_user(request).id, **serializer.validated_data))
        return Response(TURN_SERIALIZER_BY_STATUS[result.status](result).data)


class TranscriptionView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(request=TranscriptionSerializer, responses=TranscriptionSerializer)
    def post(self, request: Request) -> Response:
        """Transcribe dictation or a voice command. Nothing is stored."""
        serializer = TranscriptionSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        text = transcribe_clip(
            user_id=get_request_user(request).id,
            audio=serializer.validated_data["audio"].read(),
            language=serializer.validated_data.get("language"),
        )
        return Response(TranscriptionSerializer({"text": text}).data)


class SaveSessionView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, pk: UUID) -> Response:
        """Keep the session in History. Idempotent."""
        save_session(user_id=get_request_user(request).id, session_id=pk)
        return Response(status=status.HTTP_204_NO_CONTENT)
