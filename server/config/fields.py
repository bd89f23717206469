import unicodedata
from datetime import UTC
from functools import partial

from rest_framework import serializers

from engine.languages import LangCode

INVISIBLE_CATEGORIES = {"Cc", "Cf", "Zl", "Zp", "Zs"}

# The choice keys are enum members, unlike in LangCode.choices, so a validated value is a LangCode and not a str.
LanguageField = partial(serializers.ChoiceField, [(language, language.label) for language in LangCode])


class NormalizedTextField(serializers.CharField):
    """User-written text, trimmed and in NFC. `max_length` counts code points of the result, as the app does."""

    def to_internal_value(self, data: str) -> str:
        text = unicodedata.normalize("NFC", super().to_internal_value(data))
        if not self.allow_blank and all(unicodedata.category(character) in INVISIBLE_CATEGORIES for character in text):
            self.fail("blank")
        return text


class SingleLineTextField(NormalizedTextField):
    """A name or title. Each run of white space, such as a pasted line break, becomes one space."""

    def to_internal_value(self, data: str) -> str:
        return " ".join(super().to_internal_value(data).split())


class TimestampField(serializers.DateTimeField):
    """Always in UTC. DRF otherwise looks up the current time zone for each value, which is slow in a long list."""

    timezone = UTC
