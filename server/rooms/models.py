import uuid

from django.db import models
from django.db.models.functions import Now
from django.utils import timezone

from accounts.models import User
from engine.interface import MAX_IDIOM_NOTE_LENGTH
from engine.languages import LangCode
from rooms.join_codes import JOIN_CODE_LENGTH

MAX_ROOM_NAME_LENGTH = 60
MAX_ROOM_MEMBERS = 50
MAX_CLIENT_ID_LENGTH = 64


class RoomState(models.TextChoices):
    ACTIVE = "active"
    DELETED = "deleted"


class MemberRole(models.TextChoices):
    OWNER = "owner"
    MEMBER = "member"


class TranslationStatus(models.TextChoices):
    PENDING = "pending"
    TRANSLATED = "translated"
    FAILED = "failed"


class Room(models.Model):
    """A deleted room has no owner, members or join code, and exists only until its messages are erased."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    name = models.CharField(max_length=MAX_ROOM_NAME_LENGTH)
    owner = models.ForeignKey(User, on_delete=models.PROTECT, null=True, related_name="owned_rooms")
    join_code = models.CharField(max_length=JOIN_CODE_LENGTH, unique=True, null=True)
    state = models.CharField(max_length=16, choices=RoomState, default=RoomState.ACTIVE)
    last_sequence = models.PositiveIntegerField(default=0)
    history_version = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="active_room_has_owner_and_join_code",
                condition=models.Q(state=RoomState.DELETED) | models.Q(owner__isnull=False, join_code__isnull=False),
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)


class Membership(models.Model):
    room = models.ForeignKey(Room, on_delete=models.CASCADE, related_name="memberships", db_index=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="memberships")
    language = models.CharField(max_length=2, choices=LangCode)
    joined_at = models.DateTimeField(default=timezone.now)
    last_read_sequence = models.PositiveIntegerField(default=0)
    last_read_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(name="membership_room_user", fields=["room", "user"])]

    def __str__(self) -> str:
        return f"{self.user_id} in {self.room_id}"

    @property
    def role(self) -> MemberRole:
        return MemberRole.OWNER if self.user_id == self.room.owner_id else MemberRole.MEMBER


class RemovedMember(models.Model):
    """Prevents a user whom the owner removed from joining again."""

    room = models.ForeignKey(Room, on_delete=models.CASCADE, related_name="removed_members", db_index=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    removed_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(name="removed_member_room_user", fields=["room", "user"])]

    def __str__(self) -> str:
        return f"{self.user_id} removed from {self.room_id}"


class Message(models.Model):
    """A message with no sender is a tombstone: it keeps the room's sequences contiguous."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    room = models.ForeignKey(Room, on_delete=models.CASCADE, related_name="messages", db_index=False)
    sequence = models.PositiveIntegerField()
    sender = models.ForeignKey(User, on_delete=models.PROTECT, null=True, related_name="messages", db_index=False)
    client_id = models.CharField(max_length=MAX_CLIENT_ID_LENGTH, null=True)
    text = models.TextField()
    source_lang = models.CharField(max_length=2, choices=LangCode)
    sent_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(name="message_sender_room_sequence", fields=["sender", "room", "sequence"])]
        constraints = [
            models.UniqueConstraint(name="message_room_sequence", fields=["room", "sequence"]),
            models.UniqueConstraint(name="message_client_id_sender_room", fields=["client_id", "sender", "room"]),
            models.CheckConstraint(
                name="tombstone_has_no_text", condition=models.Q(sender__isnull=False) | models.Q(text="")
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)


class MessageTranslation(models.Model):
    message = models.ForeignKey(Message, on_delete=models.CASCADE, related_name="translations", db_index=False)
    language = models.CharField(max_length=2, choices=LangCode)
    status = models.CharField(max_length=16, choices=TranslationStatus, default=TranslationStatus.PENDING)
    text = models.TextField(null=True)
    idiom_note = models.CharField(max_length=MAX_IDIOM_NOTE_LENGTH, null=True)
    # A worker claims a pending row by moving this time into the future. All hosts use the database's clock for it.
    claimable_at = models.DateTimeField(db_default=Now())

    class Meta:
        indexes = [
            models.Index(
                name="pending_translation_claimable",
                fields=["claimable_at"],
                condition=models.Q(status=TranslationStatus.PENDING),
            ),
        ]
        constraints = [models.UniqueConstraint(name="translation_message_language", fields=["message", "language"])]

    def __str__(self) -> str:
        return f"{self.message_id} in {self.language}"
