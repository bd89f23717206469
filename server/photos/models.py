import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models.functions import Now
from django.utils import timezone

from engine.interface import MAX_IDIOM_NOTE_LENGTH
from engine.languages import LangCode
from translation.models import Session


class ScanStatus(models.TextChoices):
    RECOGNIZING = "recognizing"
    LANGUAGE_UNCERTAIN = "language_uncertain"
    TRANSLATING = "translating"
    COMPLETED = "completed"
    NO_TEXT = "no_text"
    FAILED = "failed"


PENDING_STATUSES = [ScanStatus.RECOGNIZING, ScanStatus.TRANSLATING]


class PhotoScan(models.Model):
    """One photographed page. Rotating `image` clockwise by `rotation_degrees` makes its text upright."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    session = models.ForeignKey(Session, on_delete=models.CASCADE, related_name="scans")
    image = models.FileField(upload_to="photos")
    rotation_degrees = models.PositiveSmallIntegerField(default=0)
    upright_width = models.PositiveSmallIntegerField()
    upright_height = models.PositiveSmallIntegerField()
    status = models.CharField(max_length=24, choices=ScanStatus, default=ScanStatus.RECOGNIZING)
    error_code = models.CharField(max_length=32, null=True)
    source_lang = models.CharField(max_length=2, choices=LangCode, null=True)
    target_lang = models.CharField(max_length=2, choices=LangCode)
    candidate_langs = ArrayField(models.CharField(max_length=2), default=list)
    is_dark = models.BooleanField(default=False)
    cut_off_edges = ArrayField(models.CharField(max_length=8), default=list)
    claimable_at = models.DateTimeField(db_default=Now())
    attempt_count = models.PositiveSmallIntegerField(default=0, help_text="Claims since the last stored result.")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["created_at"]
        indexes = [
            models.Index(name="pending_scan", fields=["claimable_at"], condition=models.Q(status__in=PENDING_STATUSES))
        ]

    def __str__(self) -> str:
        return str(self.id)


class PhotoBlock(models.Model):
    """A heading, paragraph or table row, with its RotatedBox in the upright image."""

    scan = models.ForeignKey(PhotoScan, on_delete=models.CASCADE, related_name="blocks")
    index = models.PositiveIntegerField()
    text = models.TextField()
    translated = models.TextField(null=True)
    idiom_note = models.CharField(max_length=MAX_IDIOM_NOTE_LENGTH, null=True)
    x = models.FloatField()
    y = models.FloatField()
    w = models.FloatField()
    h = models.FloatField()
    angle = models.FloatField()
    line_count = models.PositiveSmallIntegerField()
    background_color = models.CharField(max_length=7)

    class Meta:
        ordering = ["index"]
        constraints = [models.UniqueConstraint(name="unique_block_index", fields=["scan", "index"])]

    def __str__(self) -> str:
        return f"{self.scan_id}:{self.index}"
