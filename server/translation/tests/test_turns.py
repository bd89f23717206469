from unittest.mock import ANY, DEFAULT, patch
from uuid import uuid4

import pytest
from django.db import connection

from config.tests.responses import get_error
from dev.fake_engine import FAKE_IDIOM_NOTE
from engine import errors as engine_errors
from engine.interface import REQUEST_TIMEOUT_SECONDS, LanguageDetection
from engine.languages import LangCode
from translation.models import Session
from translation.turns import TURNS_PER_USER


def test_translates_typed_text(post_turn):
    utterance_id, session_id = uuid4(), uuid4()

    response = post_turn(id=utterance_id, sessionId=session_id, text=" Good morning ")

    assert response.json() == {
        "status": "translated",
        "utterance": {
            "id": str(utterance_id),
            "sessionId": str(session_id),
            "speaker": "A",
            "sourceText": "Good morning",
            "sourceLang": "en",
            "translatedText": "[nl] Good morning",
            "targetLang": "nl",
            "idiomNote": None,
            "createdAt": ANY,
        },
    }


def test_translates_a_clip(post_turn, clip):
    response = post_turn(audio=clip, targetLang="vi")

    assert response.json()["utterance"]["translatedText"] == "[vi] Where is the station?"


def test_transcribes_in_the_source_language(post_turn, clip, engine):
    post_turn(audio=clip, sourceLang="pl")

    engine.transcribe_audio.assert_called_once_with(clip.open().read(), LangCode.PL)


def test_returns_the_idiom_note(post_turn):
    response = post_turn(text="It's raining cats and dogs.")

    assert response.json()["utterance"]["idiomNote"] == FAKE_IDIOM_NOTE


def test_rejects_equal_source_and_target(post_turn):
    assert get_error(post_turn(sourceLang="nl", targetLang="nl")) == (400, "same_language")


def test_accepts_detection_at_the_confidence_threshold(post_turn, engine):
    engine.detect_language.return_value = LanguageDetection((LangCode.DE, LangCode.EN), confidence=0.6)

    response = post_turn(sourceLang=None)

    assert response.json()["utterance"]["sourceLang"] == "de"


def test_returns_candidates_below_the_confidence_threshold(post_turn, engine):
    engine.detect_language.return_value = LanguageDetection((LangCode.ES, LangCode.CA), confidence=0.59)

    response = post_turn(sourceLang=None, text="Hola")

    assert response.json() == {"status": "language_uncertain", "sourceText": "Hola", "candidateLangs": ["es", "ca"]}


def test_uncertain_turn_can_be_resent_with_a_source_language(post_turn):
    utterance_id = uuid4()
    post_turn(id=utterance_id, sourceLang=None, text="18:15")

    response = post_turn(id=utterance_id, sourceLang="ca", text="18:15")

    assert response.json()["utterance"]["sourceLang"] == "ca"


def test_reports_detection_of_the_target_language(post_turn, clip):
    response = post_turn(audio=clip, sourceLang=None, targetLang="en")

    assert response.json() == {"status": "same_language", "sourceText": "Where is the station?"}


@pytest.mark.parametrize("character", ["😅", "e\u0301"])
def test_accepts_2000_code_points_after_nfc(post_turn, character):
    assert post_turn(text=character * 2000).status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [
        {"text": None},
        {"text": " \n"},
        {"text": "a" * 2001},
        {"text": "a\x00b"},
        {"id": "1"},
        {"sessionType": "listen"},
        {"targetLang": "sv"},
    ],
)
def test_rejects_invalid_field(post_turn, overrides):
    assert get_error(post_turn(**overrides)) == (400, "invalid_request")


def test_rejects_text_together_with_audio(post_turn, clip):
    assert get_error(post_turn(text="Hello", audio=clip)) == (400, "invalid_request")


@pytest.mark.parametrize(
    ("engine_error", "expected_error"),
    [
        (engine_errors.NoSpeechError, (422, "no_speech")),
        (engine_errors.AudioTooLongError, (422, "audio_too_long")),
        (engine_errors.UnreadableAudioError, (422, "audio_unreadable")),
        (engine_errors.InvalidModelOutputError, (502, "translation_failed")),
        (engine_errors.EngineUnavailableError, (503, "engine_unavailable")),
    ],
)
def test_maps_engine_error_to_its_code(post_turn, clip, engine, engine_error, expected_error):
    engine.transcribe_audio.side_effect = engine_error

    assert get_error(post_turn(audio=clip)) == expected_error


def test_failed_turn_stores_nothing(post_turn, engine):
    engine.translate_text.side_effect = engine_errors.EngineUnavailableError

    post_turn()

    assert not Session.objects.exists()


def test_rate_limit_refuses_before_the_engine_is_called(post_turn, engine, settings):
    settings.RATE_LIMIT_OVERRIDES = {TURNS_PER_USER.name: 1}
    post_turn()

    response = post_turn()

    assert get_error(response) == (429, "rate_limited")
    assert engine.translate_text.call_count == 1


def test_translation_timeout_excludes_the_transcription_time(post_turn, clip, engine):
    with patch("translation.turns.time") as clock:
        clock.monotonic.side_effect = [100, 104]
        post_turn(audio=clip)

    assert engine.translate_text.call_args.kwargs["timeout_seconds"] == REQUEST_TIMEOUT_SECONDS - 4


@pytest.mark.django_db(transaction=True)
def test_holds_no_database_connection_during_engine_calls(post_turn, clip, engine):
    connections = []

    def record_connection(*args, **kwargs):
        connections.append(connection.connection)
        return DEFAULT

    engine.transcribe_audio.side_effect = engine.translate_text.side_effect = record_connection

    post_turn(audio=clip)

    assert connections == [None, None]
