from rest_framework import serializers

from config.fields import LanguageField, SingleLineTextField, TimestampField
from rooms.join_codes import normalize_join_code
from rooms.models import MAX_ROOM_NAME_LENGTH, MemberRole, TranslationStatus

MAX_TYPED_JOIN_CODE_LENGTH = 32
MAX_LOOKUP_MESSAGE_COUNT = 100


class MessageSerializer(serializers.Serializer[object]):
    """A message as the caller reads it. With a null `senderId` it is a tombstone, which the app does not show."""

    id = serializers.UUIDField()
    roomId = serializers.UUIDField(source="room_id")
    sequence = serializers.IntegerField(help_text="Position in the room: 1, 2, 3 and so on, with no gaps.")
    senderId = serializers.UUIDField(source="sender_id", allow_null=True)
    senderName = serializers.CharField(source="sender_name", allow_null=True)
    clientId = serializers.CharField(source="client_id", allow_null=True, help_text="Unique per room and sender.")
    text = serializers.CharField()
    sourceLang = LanguageField(source="source_lang")
    translations = serializers.DictField(
        child=serializers.CharField(), help_text="Text by LangCode. Holds the caller's language once it is translated."
    )
    translationStatus = serializers.ChoiceField(
        TranslationStatus.choices,
        source="translation_status",
        allow_null=True,
        help_text="Null when the caller needs no translation. `translated` is final.",
    )
    idiomNote = serializers.CharField(source="idiom_note", allow_null=True, help_text="In the caller's language.")
    sentAt = TimestampField(source="sent_at")


class RoomPositionSerializer(serializers.Serializer[object]):
    id = serializers.UUIDField(source="room_id")
    lastSequence = serializers.IntegerField(source="last_sequence", help_text="0 in a room with no messages.")
    lastReadSequence = serializers.IntegerField(source="last_read_sequence", help_text="The caller's read position.")
    historyVersion = serializers.IntegerField(
        source="history_version", help_text="When it changes, messages were erased: drop the room's cached messages."
    )


class RoomSerializer(RoomPositionSerializer):
    name = serializers.CharField()
    ownerId = serializers.UUIDField(source="owner_id")
    joinCode = serializers.CharField(source="join_code", allow_null=True, help_text="Null except for the owner.")
    createdAt = TimestampField(source="created_at")
    unreadCount = serializers.IntegerField(
        source="unread_count", help_text="Other members' messages after `lastReadSequence`."
    )
    memberCount = serializers.IntegerField(source="member_count")
    languageCount = serializers.IntegerField(source="language_count")
    lastMessage = MessageSerializer(source="last_message", allow_null=True)


class RemovedMemberSerializer(serializers.Serializer[object]):
    userId = serializers.UUIDField(source="user_id")
    displayName = serializers.CharField(source="user.display_name")


class MemberSerializer(serializers.Serializer[object]):
    userId = serializers.UUIDField(source="user_id")
    displayName = serializers.CharField(source="user.display_name")
    role = serializers.ChoiceField(MemberRole.choices)
    language = LanguageField()
    joinedAt = TimestampField(source="joined_at")


class MessagePageSerializer(serializers.Serializer[object]):
    messages = MessageSerializer(many=True, help_text="Contiguous, oldest first.")
    hasMore = serializers.BooleanField(
        source="has_more", help_text="With `after` or `unread`: newer messages exist. Otherwise: older messages exist."
    )
    historyVersion = serializers.IntegerField(source="history_version")


class MessagePageQuerySerializer(serializers.Serializer[object]):
    after = serializers.UUIDField(required=False, help_text="Start after this message id. Overrides the others.")
    unread = serializers.BooleanField(required=False, help_text="Start after the read position. Overrides `before`.")
    before = serializers.UUIDField(required=False, help_text="End before this message id.")


class CreateRoomSerializer(serializers.Serializer[object]):
    name = SingleLineTextField(max_length=MAX_ROOM_NAME_LENGTH)


class JoinCodeField(serializers.CharField):
    def to_internal_value(self, data: str) -> str:
        return normalize_join_code(super().to_internal_value(data))


class JoinRoomSerializer(serializers.Serializer[object]):
    joinCode = JoinCodeField(
        source="join_code", max_length=MAX_TYPED_JOIN_CODE_LENGTH, help_text="Case and separators are ignored."
    )


class TransferOwnershipSerializer(serializers.Serializer[object]):
    userId = serializers.UUIDField(source="new_owner_id")


class MarkReadSerializer(serializers.Serializer[object]):
    messageId = serializers.UUIDField(source="message_id")


class MessageLookupSerializer(serializers.Serializer[object]):
    ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_LOOKUP_MESSAGE_COUNT)
