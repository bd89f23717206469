import uuid

from django.db import models

from translation.models import Session, Utterance

MAX_RECORDING_MS = 3 * 60 * 60 * 1000


class ListenChunkStatus(models.TextChoices):
    TRANSLATED = "translated"
    UNTRANSLATED = "untranslated"
    SILENT = "silent"
    UNTRANSCRIBED = "untranscribed"
    INTERRUPTED = "interrupted"


class SummaryState(models.TextChoices):
    UNREQUESTED = "unrequested"
    PENDING = "pending"
    FAILED = "failed"


class ListenChunk(models.Model):
    """One numbered stretch of a recording: speech, noise, or a gap."""

    session = models.ForeignKey(Session, on_delete=models.CASCADE, related_name="listen_chunks", db_index=False)
    number = models.PositiveIntegerField()
    offset_ms = models.PositiveIntegerField()
    duration_ms = models.PositiveIntegerField()
    status = models.CharField(max_length=16, choices=ListenChunkStatus)
    utterance = models.OneToOneField(Utterance, on_delete=models.CASCADE, null=True, related_name="listen_chunk")
    # Null once summarized, and for a chunk without speech.
    summary_state = models.CharField(max_length=16, choices=SummaryState, null=True)

    class Meta:
        ordering = ["number"]
        constraints = [models.UniqueConstraint(name="listen_chunk_unique_number", fields=["session", "number"])]
        indexes = [
            models.Index(
                name="listen_chunk_unsummarized",
                fields=["session", "summary_state"],
                condition=models.Q(summary_state__isnull=False),
            )
        ]

    def __str__(self) -> str:
        return f"{self.session_id}/{self.number}"

    @property
    def end_ms(self) -> int:
        return self.offset_ms + self.duration_ms


class SummaryChunk(models.Model):
    """The summary of one window. The running overview is Session.summary."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    session = models.ForeignKey(Session, on_delete=models.CASCADE, related_name="summary_chunks")
    window_start = models.DateTimeField()
    text = models.TextField()

    class Meta:
        ordering = ["window_start"]

    def __str__(self) -> str:
        return str(self.id)
