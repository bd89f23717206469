from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from engine.tests.audio_clips import STATION_M4A


@pytest.fixture
def clip():
    return SimpleUploadedFile("clip.m4a", STATION_M4A)


@pytest.fixture
def post_turn(api_client):
    """Return a function that posts a typed English-to-Dutch turn. A field given as None is omitted."""

    def post_fields(**overrides):
        fields = {
            "id": uuid4(),
            "sessionId": uuid4(),
            "sessionType": "conversation",
            "speaker": "A",
            "sourceLang": "en",
            "targetLang": "nl",
            "text": None if "audio" in overrides else "Good morning",
            **overrides,
        }
        body = {name: value for name, value in fields.items() if value is not None}
        return api_client.post("/utterances", body, format="multipart" if "audio" in body else "json")

    return post_fields
