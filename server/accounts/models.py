import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models

from engine.languages import LangCode

MAX_DISPLAY_NAME_LENGTH = 40
MAX_VOICE_ID_LENGTH = 255
MIN_SPEECH_RATE = 0.5
MAX_SPEECH_RATE = 2.0
DIGEST_LENGTH = 64


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, blank=True)
    home_language = models.CharField(max_length=2, choices=LangCode, default=LangCode.EN)
    audio_mode = models.BooleanField(default=False)
    speech_rate = models.FloatField(default=1.0)
    voice_id = models.CharField(max_length=MAX_VOICE_ID_LENGTH, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)
    deletion_requested_at = models.DateTimeField(null=True)

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_speech_rate_in_range",
                condition=models.Q(speech_rate__range=(MIN_SPEECH_RATE, MAX_SPEECH_RATE)),
            ),
        ]


class DeviceToken(models.Model):
    """One signed-in device. Deleting the row revokes its bearer token."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_tokens")
    digest = models.CharField(max_length=DIGEST_LENGTH, unique=True)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return str(self.id)


class SignInCode(models.Model):
    """The newest code sent to an email address, which need not belong to a user yet."""

    email = models.EmailField(unique=True)
    digest = models.CharField(max_length=DIGEST_LENGTH)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.email


class RateLimitCounter(models.Model):
    key_digest = models.CharField(max_length=DIGEST_LENGTH, primary_key=True)
    count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.key_digest
