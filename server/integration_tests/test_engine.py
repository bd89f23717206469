"""The engine's wire contract with the configured model servers. No test depends on model quality."""

import time

import pytest

from engine import llm
from engine.batching import MAX_SEGMENT_BYTES
from engine.errors import EngineError, EngineUnavailableError, InvalidModelOutputError
from engine.interface import BACKGROUND_TIMEOUT_SECONDS
from engine.languages import LangCode
from engine.loader import get_engine
from engine.model_server import create_client
from engine.speech import SpeechModel
from engine.summarizer import MAX_OVERVIEW_LENGTH
from engine.tests.audio_clips import STATION_M4A, STATION_SAMPLES, STATION_WAV, encode_clip
from engine.translator import SegmentOutput, build_segment_schema, get_max_output_length

pytestmark = pytest.mark.integration


@pytest.fixture
def generate_segment_output(settings):
    model = llm.LanguageModel(create_client(settings.LLM_BASE_URL), settings.LLM_MODEL)

    def generate_output(schema):
        prompt = llm.Prompt("Translate into German.", {"text": "Good morning"}, schema)
        return model.generate_json(prompt, SegmentOutput, 1.0, time.monotonic() + BACKGROUND_TIMEOUT_SECONDS)

    return generate_output


@pytest.mark.parametrize(
    "clip",
    [STATION_M4A, STATION_WAV, encode_clip(STATION_SAMPLES, "webm", "libopus", 48_000, "stereo")],
    ids=["m4a", "wav", "webm"],
)
def test_transcribes_clip(clip):
    assert "station" in get_engine().transcribe_audio(clip, None).lower()


def test_failed_transcription_does_not_affect_next_one(settings):
    speech_model = SpeechModel(create_client(settings.SPEECH_BASE_URL), settings.SPEECH_MODEL)
    with pytest.raises(EngineError):
        speech_model.transcribe_wav(b"not a wav file", LangCode.HY)

    transcript = get_engine().transcribe_audio(STATION_M4A, None)

    assert "station" in transcript.lower()


def test_translates_blocks_in_one_batch():
    blocks = ["Soupe à l’oignon", "9 €", "Confit de canard"]

    translations = get_engine().translate_blocks(
        blocks, source_lang=LangCode.FR, target_lang=LangCode.EN, page_text="\n".join(blocks)
    )

    assert [translation.text in blocks for translation in translations] == [False, True, False]


def test_summarizes_transcript():
    summary = get_engine().summarize_transcript(
        "The night shift starts an hour later from March.", previous_overview="Suben los pedidos.", language=LangCode.ES
    )

    assert 0 < len(summary.overview) <= MAX_OVERVIEW_LENGTH


def test_server_enforces_schema_of_longest_segment(generate_segment_output):
    segment = "a" * MAX_SEGMENT_BYTES

    output = generate_segment_output(build_segment_schema(segment))

    assert len(output.translation) <= get_max_output_length(segment)


def test_output_cut_off_by_token_limit_is_invalid(generate_segment_output, monkeypatch):
    monkeypatch.setattr(llm, "MAX_OUTPUT_TOKENS", 3)

    with pytest.raises(InvalidModelOutputError, match="finish_reason=length"):
        generate_segment_output(build_segment_schema("Good morning"))


def test_timeout_is_outage():
    with pytest.raises(EngineUnavailableError):
        get_engine().translate_text("Hello", source_lang=LangCode.EN, target_lang=LangCode.DE, timeout_seconds=0.005)
