import pytest

from config.tests.responses import get_error
from engine.errors import NoSpeechError
from translation.transcriptions import TRANSCRIPTIONS_PER_USER


@pytest.fixture
def post_clip(api_client, clip):
    return lambda **fields: api_client.post("/transcriptions", {"audio": clip.open(), **fields}, format="multipart")


def test_returns_the_transcript(post_clip):
    assert post_clip().json() == {"text": "Where is the station?"}


@pytest.mark.parametrize(("fields", "expected_language"), [({"language": "nl"}, "nl"), ({}, None)])
def test_passes_the_language_to_the_engine(post_clip, clip, engine, fields, expected_language):
    post_clip(**fields)

    engine.transcribe_audio.assert_called_once_with(clip.open().read(), expected_language)


def test_reports_silence(post_clip, engine):
    engine.transcribe_audio.side_effect = NoSpeechError

    assert get_error(post_clip()) == (422, "no_speech")


def test_limits_requests_per_user(post_clip, settings):
    settings.RATE_LIMIT_OVERRIDES = {TRANSCRIPTIONS_PER_USER.name: 1}
    post_clip()

    assert get_error(post_clip()) == (429, "rate_limited")
