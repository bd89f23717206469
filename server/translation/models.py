import uuid

from django.db import models
from django.utils import timezone

from accounts.models import User
from engine.interface import MAX_IDIOM_NOTE_LENGTH
from engine.languages import LangCode

MAX_TEXT_LENGTH = 2000
MAX_TITLE_LENGTH = 60


class SessionType(models.TextChoices):
    CONVERSATION = "conversation"
    VOICE = "voice"
    LISTEN = "listen"
    PHOTO = "photo"


class SessionState(models.TextChoices):
    ACTIVE = "active"
    SAVED = "saved"


class Speaker(models.TextChoices):
    A = "A"
    B = "B"
    SINGLE = "single"


class Session(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    type = models.CharField(max_length=16, choices=SessionType)
    title = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)
    lang_a = models.CharField(max_length=2, choices=LangCode)
    lang_b = models.CharField(max_length=2, choices=LangCode, null=True)
    started_at = models.DateTimeField(default=timezone.now)
    ended_at = models.DateTimeField(null=True)
    updated_at = models.DateTimeField(auto_now=True)
    summary = models.TextField(null=True)
    state = models.CharField(max_length=16, choices=SessionState, default=SessionState.ACTIVE)

    class Meta:
        indexes = [models.Index(name="session_user_state_started", fields=["user", "state", "-started_at"])]

    def __str__(self) -> str:
        return str(self.id)


class Utterance(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    session = models.ForeignKey(Session, on_delete=models.CASCADE, related_name="utterances")
    speaker = models.CharField(max_length=8, choices=Speaker)
    source_text = models.TextField()
    source_lang = models.CharField(max_length=2, choices=LangCode)
    translated_text = models.TextField()
    target_lang = models.CharField(max_length=2, choices=LangCode)
    idiom_note = models.CharField(max_length=MAX_IDIOM_NOTE_LENGTH, null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["created_at"]
        indexes = [models.Index(name="utterance_session_created", fields=["session", "created_at"])]

    def __str__(self) -> str:
        return str(self.id)
