import io
import wave

import numpy as np
import pytest

from engine.audio import MAX_CLIP_SECONDS, SAMPLE_RATE_HZ, decode_audio, prepare_speech_wav
from engine.errors import AudioTooLongError, NoSpeechError, UnreadableAudioError
from engine.tests.audio_clips import CLIP_DIRECTORY, STATION_M4A, STATION_SAMPLES, create_silence, encode_clip


@pytest.mark.parametrize("layout", ["mono", "stereo"])
@pytest.mark.parametrize(
    ("container_format", "codec", "rate"),
    [("ipod", "aac", 44_100), ("webm", "libopus", 48_000), ("wav", "pcm_s16le", 44_100)],
)
def test_converts_recording_to_16_khz_mono(container_format, codec, rate, layout):
    clip = encode_clip(STATION_SAMPLES, container_format, codec, rate, layout)

    wav = prepare_speech_wav(clip)

    with wave.open(io.BytesIO(wav)) as wav_file:
        assert (wav_file.getframerate(), wav_file.getnchannels()) == (16_000, 1)
        assert wav_file.getnframes() == pytest.approx(len(STATION_SAMPLES), rel=0.03)


def test_amplifies_quiet_speech():
    clip = encode_clip(STATION_SAMPLES * 0.005)

    wav = prepare_speech_wav(clip)

    assert np.abs(decode_audio(wav)).max() > 0.2


def test_accepts_one_syllable_answer():
    wav = prepare_speech_wav((CLIP_DIRECTORY / "yes.m4a").read_bytes())

    assert wav.startswith(b"RIFF")


def test_accepts_speech_after_long_silence():
    samples = np.concatenate([create_silence(20), STATION_SAMPLES])

    wav = prepare_speech_wav(encode_clip(samples))

    assert len(decode_audio(wav)) == len(samples)


@pytest.mark.parametrize(
    "samples",
    [
        pytest.param(create_silence(3), id="silence"),
        pytest.param(np.random.default_rng(0).normal(0, 0.003, 3 * SAMPLE_RATE_HZ), id="noise"),
        pytest.param(0.05 * np.sin(np.linspace(0, 300 * 2 * np.pi, 3 * SAMPLE_RATE_HZ)), id="hum"),
        pytest.param(STATION_SAMPLES[: int(0.15 * SAMPLE_RATE_HZ)], id="150 ms of speech"),
    ],
)
def test_rejects_clip_without_speech(samples):
    with pytest.raises(NoSpeechError):
        prepare_speech_wav(encode_clip(samples, "ipod", "aac", 44_100))


def test_decodes_clip_at_duration_limit():
    samples = create_silence(MAX_CLIP_SECONDS)

    assert len(decode_audio(encode_clip(samples))) == len(samples)


def test_rejects_clip_over_duration_limit():
    with pytest.raises(AudioTooLongError):
        prepare_speech_wav(encode_clip(create_silence(MAX_CLIP_SECONDS + 1)))


@pytest.mark.parametrize(
    "clip",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<html>Sign in to the hotel wifi</html>", id="html"),
        pytest.param(STATION_M4A[: len(STATION_M4A) // 2], id="truncated"),
        pytest.param(encode_clip(STATION_SAMPLES, "aiff", "pcm_s16be"), id="unlisted container"),
    ],
)
def test_rejects_unreadable_clip(clip):
    with pytest.raises(UnreadableAudioError):
        prepare_speech_wav(clip)
