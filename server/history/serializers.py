from datetime import timedelta

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from config.fields import LanguageField, SingleLineTextField, TimestampField
from listen.models import ListenChunkStatus
from listen.serializers import ListenChunkSerializer, SummaryChunkSerializer
from photos.serializers import PhotoScanSerializer
from translation.models import MAX_TITLE_LENGTH, Session, SessionType
from translation.serializers import UtteranceSerializer


class SessionSerializer(serializers.Serializer[Session]):
    id = serializers.UUIDField(read_only=True)
    type = serializers.ChoiceField(SessionType.choices, read_only=True)
    title = SingleLineTextField(max_length=MAX_TITLE_LENGTH)
    langA = LanguageField(source="lang_a", read_only=True)
    langB = LanguageField(source="lang_b", read_only=True, allow_null=True)
    startedAt = TimestampField(source="started_at", read_only=True)
    endedAt = TimestampField(source="ended_at", read_only=True, allow_null=True)
    updatedAt = TimestampField(
        source="updated_at", read_only=True, help_text="Changes whenever the title or the content does."
    )
    durationMs = serializers.SerializerMethodField("get_duration_ms")
    utteranceCount = serializers.IntegerField(source="utterance_count", read_only=True)
    pageCount = serializers.IntegerField(source="page_count", read_only=True)

    def get_duration_ms(self, session: Session) -> int:
        return ((session.ended_at or session.started_at) - session.started_at) // timedelta(milliseconds=1)

    def update(self, instance: Session, validated_data: dict[str, str]) -> Session:
        instance.title = validated_data.get("title", instance.title)
        # A background task can be writing the summary of the same row.
        instance.save(update_fields=["title", "updated_at"])
        return instance


class SessionDetailSerializer(SessionSerializer):
    summary = serializers.CharField(read_only=True, allow_null=True, help_text="The overview of a Listen session.")
    utterances = serializers.SerializerMethodField(help_text="The turns of a Conversation or Voice session.")
    listenChunks = serializers.SerializerMethodField(
        "get_listen_chunks", help_text="The transcript of a Listen session, with its gaps."
    )
    summaryChunks = SummaryChunkSerializer(source="summary_chunks", many=True, read_only=True)
    scans = serializers.SerializerMethodField(help_text="The pages of a Photo session.")

    @extend_schema_field(UtteranceSerializer(many=True))
    def get_utterances(self, session: Session) -> object:
        return serializers.ListSerializer(
            session.utterances.filter(listen_chunk=None), child=UtteranceSerializer()
        ).data

    @extend_schema_field(ListenChunkSerializer(many=True))
    def get_listen_chunks(self, session: Session) -> object:
        chunks = session.listen_chunks.exclude(status=ListenChunkStatus.SILENT).select_related("utterance")
        return serializers.ListSerializer(chunks, child=ListenChunkSerializer()).data

    @extend_schema_field(PhotoScanSerializer(many=True))
    def get_scans(self, session: Session) -> object:
        return serializers.ListSerializer(session.scans.prefetch_related("blocks"), child=PhotoScanSerializer()).data
