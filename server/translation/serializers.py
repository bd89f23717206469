from django.core.files.uploadedfile import UploadedFile
from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework import serializers

from config.fields import LanguageField, NormalizedTextField, TimestampField
from translation.models import MAX_TEXT_LENGTH, SessionType, Speaker, Utterance
from translation.turns import LanguageUncertainTurn, SameLanguageTurn, TranslatedTurn, TurnResult

TURN_SESSION_TYPES = [SessionType.CONVERSATION.value, SessionType.VOICE.value]


class UtteranceSerializer(serializers.Serializer[Utterance]):
    id = serializers.UUIDField()
    sessionId = serializers.UUIDField(source="session_id")
    speaker = serializers.ChoiceField(Speaker.choices)
    sourceText = serializers.CharField(source="source_text")
    sourceLang = LanguageField(source="source_lang")
    translatedText = serializers.CharField(source="translated_text")
    targetLang = LanguageField(source="target_lang")
    idiomNote = serializers.CharField(source="idiom_note", allow_null=True)
    createdAt = TimestampField(source="created_at")


class TurnSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField(help_text="Chosen by the client. A repeated id returns the first utterance.")
    sessionId = serializers.UUIDField(source="session_id", help_text="Chosen by the client. First use creates it.")
    sessionType = serializers.ChoiceField(TURN_SESSION_TYPES, source="session_type")
    speaker = serializers.ChoiceField(Speaker.choices)
    sourceLang = LanguageField(source="source_lang", required=False, help_text="Omit it to detect the language.")
    targetLang = LanguageField(source="target_lang")
    text = NormalizedTextField(max_length=MAX_TEXT_LENGTH, required=False)
    audio = serializers.FileField(required=False, allow_empty_file=True)

    def validate_audio(self, audio: "UploadedFile[bytes]") -> bytes:
        return audio.read()

    def validate(self, attrs: dict[str, object]) -> dict[str, object]:
        if ("text" in attrs) == ("audio" in attrs):
            raise serializers.ValidationError("exactly one of text and audio is required")
        return attrs


class TranslatedTurnSerializer(serializers.Serializer[TurnResult]):
    status = serializers.ChoiceField([TranslatedTurn.status])
    utterance = UtteranceSerializer()


class LanguageUncertainTurnSerializer(serializers.Serializer[TurnResult]):
    status = serializers.ChoiceField([LanguageUncertainTurn.status])
    sourceText = serializers.CharField(source="source_text")
    candidateLangs = serializers.ListField(source="candidate_langs", child=LanguageField())


class SameLanguageTurnSerializer(serializers.Serializer[TurnResult]):
    status = serializers.ChoiceField([SameLanguageTurn.status])
    sourceText = serializers.CharField(source="source_text")


TURN_SERIALIZER_BY_STATUS: dict[str, type[serializers.Serializer[TurnResult]]] = {
    TranslatedTurn.status: TranslatedTurnSerializer,
    LanguageUncertainTurn.status: LanguageUncertainTurnSerializer,
    SameLanguageTurn.status: SameLanguageTurnSerializer,
}
TURN_RESULT_SCHEMA = PolymorphicProxySerializer(
    component_name="TurnResult", serializers=dict(TURN_SERIALIZER_BY_STATUS), resource_type_field_name="status"
)


class TranscriptionSerializer(serializers.Serializer[dict[str, str]]):
    audio = serializers.FileField(write_only=True, allow_empty_file=True)
    language = LanguageField(write_only=True, required=False)
    text = serializers.CharField(read_only=True)
