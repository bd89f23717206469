import unicodedata

from rest_framework import serializers

from accounts.models import MAX_DISPLAY_NAME_LENGTH, MAX_SPEECH_RATE, MAX_VOICE_ID_LENGTH, MIN_SPEECH_RATE, User
from accounts.services import update_profile
from accounts.sign_in import SignInResult
from config.fields import LanguageField, SingleLineTextField, TimestampField
from engine.languages import LangCode

MAX_EMAIL_LENGTH = 254
MAX_PASTED_CODE_LENGTH = 100
KEYBOARD_PUNCTUATION = str.maketrans("。’", ".'")


def validate_smtp_address(email: str) -> None:
    """Django's EmailValidator accepts non-ASCII characters that its SMTP backend cannot encode."""
    local_part, _, domain = email.rpartition("@")
    has_symbol = any(unicodedata.category(character)[0] in "PS" for character in set(domain) - {".", "-"})
    if has_symbol or not local_part.isascii():
        raise serializers.ValidationError("email has a symbol in its domain or a non-ASCII local part")
    try:
        domain.encode("idna")
    except UnicodeError:
        raise serializers.ValidationError("email domain has no IDNA encoding") from None


class NormalizedEmailField(serializers.EmailField):
    """Lowercases an address, converts full-width characters, and drops the invisible ones that pasting adds."""

    default_validators = [validate_smtp_address]

    def to_internal_value(self, data: str) -> str:
        email = unicodedata.normalize("NFKC", super().to_internal_value(data)).lower().translate(KEYBOARD_PUNCTUATION)
        return "".join(character for character in email if unicodedata.category(character) != "Cf").strip(" .")


class SignInCodeSerializer(serializers.Serializer[None]):
    email = NormalizedEmailField(max_length=MAX_EMAIL_LENGTH)
    language = LanguageField(default=LangCode.EN.value, help_text="Language of the mail.")


class SignInSerializer(serializers.Serializer[None]):
    email = NormalizedEmailField(max_length=MAX_EMAIL_LENGTH)
    code = serializers.CharField(max_length=MAX_PASTED_CODE_LENGTH)

    def validate_code(self, code: str) -> str:
        """Drop separators, and convert the digits of any script to ASCII."""
        return "".join(str(int(character)) for character in code if character.isdecimal())


class ProfileSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField(read_only=True)
    email = serializers.EmailField(read_only=True)
    displayName = SingleLineTextField(
        source="display_name", max_length=MAX_DISPLAY_NAME_LENGTH, help_text="Empty until the profile is set up."
    )
    homeLanguage = LanguageField(source="home_language")
    audioMode = serializers.BooleanField(source="audio_mode")
    speechRate = serializers.FloatField(source="speech_rate", min_value=MIN_SPEECH_RATE, max_value=MAX_SPEECH_RATE)
    voiceId = serializers.CharField(
        source="voice_id", max_length=MAX_VOICE_ID_LENGTH, allow_blank=True, help_text="Empty for the default voice."
    )
    createdAt = TimestampField(source="created_at", read_only=True)

    def update(self, instance: User, validated_data: dict[str, object]) -> User:
        return update_profile(user_id=instance.id, changes=validated_data)


class SignInResultSerializer(serializers.Serializer[SignInResult]):
    token = serializers.CharField()
    profile = ProfileSerializer(source="user")
