import httpx
import pytest

from engine.errors import EngineUnavailableError, InvalidModelOutputError, NoSpeechError
from engine.languages import LangCode
from engine.speech import parse_transcript
from engine.tests.audio_clips import STATION_M4A, create_silence, encode_clip
from engine.tests.model_servers import build_transcript_response


def test_returns_transcript(production_engine):
    assert production_engine.transcribe_audio(STATION_M4A, LangCode.EN) == "Where is the station?"


@pytest.mark.parametrize(("language", "expected_value"), [(LangCode.NL, b"nl"), (None, b"auto")])
def test_always_sends_language(production_engine, speech_server, language, expected_value):
    production_engine.transcribe_audio(STATION_M4A, language)

    assert b'name="language"\r\n\r\n' + expected_value in speech_server.requests[0].content


def test_silence_never_reaches_speech_model(production_engine, speech_server):
    with pytest.raises(NoSpeechError):
        production_engine.transcribe_audio(encode_clip(create_silence(2)), None)

    assert speech_server.requests == []


def test_error_body_with_status_200_is_outage(production_engine, speech_server):
    speech_server.set_responses(httpx.Response(200, json={"error": "failed to process audio"}))

    with pytest.raises(EngineUnavailableError):
        production_engine.transcribe_audio(STATION_M4A, None)


def test_looping_transcript_is_retried_once(production_engine, speech_server):
    speech_server.set_responses(build_transcript_response(" Thank you.\n" * 40))

    with pytest.raises(InvalidModelOutputError):
        production_engine.transcribe_audio(STATION_M4A, None)

    assert len(speech_server.requests) == 2


@pytest.mark.parametrize(
    ("output", "expected_transcript"),
    [
        (" Good morning.\n Where is the sta\ntion?\n", "Good morning. Where is the station?"),
        ("车站\n在哪里？\n", "车站在哪里？"),
        (" [Music] Hello.\n (applause)\n", "Hello."),
        (" Ask Ana (my sister).\n", "Ask Ana (my sister)."),
        (" Come here, come here, come here, come here!\n", "Come here, come here, come here, come here!"),
    ],
)
def test_keeps_only_spoken_words(output, expected_transcript):
    assert parse_transcript(output) == expected_transcript


@pytest.mark.parametrize("output", ["", " [BLANK_AUDIO]\n", " *laughs*\n", " ...\n", " ♪♪\n"])
def test_transcript_without_words_is_no_speech(output):
    with pytest.raises(NoSpeechError):
        parse_transcript(output)
