from rest_framework import serializers

from config.fields import LanguageField, TimestampField
from listen.models import ListenChunk, ListenChunkStatus, SummaryChunk
from listen.summaries import SummarySnapshot, SummaryStatus
from translation.models import SessionState
from translation.serializers import UtteranceSerializer

MAX_CHUNK_NUMBER = 50_000


class ListenStartSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField(source="session_id", help_text="Chosen by the client.")
    sourceLang = LanguageField(source="source_lang", help_text="The speaker's language. It may be the home language.")


class ListenGapSerializer(serializers.Serializer[ListenChunk]):
    number = serializers.IntegerField(
        min_value=0, max_value=MAX_CHUNK_NUMBER, help_text="Ascending. Audio chunks and gaps share one sequence."
    )
    offsetMs = serializers.IntegerField(source="offset_ms", min_value=0, help_text="Position in the recording.")
    durationMs = serializers.IntegerField(source="duration_ms", min_value=0)


class ListenChunkSerializer(ListenGapSerializer):
    audio = serializers.FileField(write_only=True, allow_empty_file=True)
    status = serializers.ChoiceField(
        ListenChunkStatus.choices,
        read_only=True,
        help_text=(
            "`translated` and `untranslated` have an utterance; the latter repeats the original as its translation. "
            "`untranscribed` and `interrupted` are gaps to mark. `silent` held no speech and is not shown."
        ),
    )
    utterance = UtteranceSerializer(read_only=True, allow_null=True)


class SummaryChunkSerializer(serializers.Serializer[SummaryChunk]):
    id = serializers.UUIDField()
    sessionId = serializers.UUIDField(source="session_id")
    windowStart = TimestampField(source="window_start")
    text = serializers.CharField()


class ListenSessionSerializer(serializers.Serializer[SummarySnapshot]):
    id = serializers.UUIDField(source="session.id")
    state = serializers.ChoiceField(SessionState.choices, source="session.state")
    sourceLang = LanguageField(source="session.lang_a")
    targetLang = LanguageField(source="session.lang_b", help_text="The user's home language when the session started.")
    summaryStatus = serializers.ChoiceField(
        SummaryStatus.choices,
        source="status",
        help_text="Poll while `pending`. After `failed`, the next refresh covers the same speech.",
    )
    latestSummary = SummaryChunkSerializer(source="latest_summary", allow_null=True)
    overview = serializers.CharField(source="session.summary", allow_null=True)
