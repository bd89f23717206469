import io
from fractions import Fraction
from pathlib import Path

import av
import numpy as np

from engine.audio import SAMPLE_RATE_HZ, decode_audio

CLIP_DIRECTORY = Path(__file__).parent / "clips"
STATION_M4A = (CLIP_DIRECTORY / "where-is-the-station.m4a").read_bytes()
STATION_WAV = (CLIP_DIRECTORY / "where-is-the-station.wav").read_bytes()
STATION_SAMPLES = decode_audio(STATION_WAV)


def create_silence(duration_seconds):
    return np.zeros(int(duration_seconds * SAMPLE_RATE_HZ))


def encode_clip(samples, container_format="wav", codec="pcm_s16le", rate=SAMPLE_RATE_HZ, layout="mono"):
    frame = av.AudioFrame.from_ndarray(np.float32([samples]), format="flt", layout="mono")
    frame.sample_rate = SAMPLE_RATE_HZ
    frame.time_base = Fraction(1, SAMPLE_RATE_HZ)
    frame.pts = 0
    output = io.BytesIO()
    with av.open(output, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=rate, layout=layout)
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()
