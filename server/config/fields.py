import unicodedata

from rest_framework import serializers


class NormalizedTextField(serializers.CharField):
    """User-written text, trimmed and in NFC. `max_length` counts code points of the result, as the app does."""

    def to_internal_value(self, data: str) -> str:
        return unicodedata.normalize("NFC", super().to_internal_value(data))
