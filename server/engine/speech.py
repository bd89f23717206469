import re
import time
from dataclasses import dataclass

import httpx
from pydantic import BaseModel

from engine.errors import NoSpeechError
from engine.interface import REQUEST_TIMEOUT_SECONDS
from engine.languages import LangCode
from engine.model_server import get_remaining_seconds, send_request
from engine.validation import clean_output, has_content, retry_invalid_output, validate_repetitions

SPEECH_TEMPERATURES = (0.0, 0.4)
MAX_SPOKEN_REPETITIONS = 12
# Whisper describes sounds as "[BLANK_AUDIO]", or as a segment that is only "(music)" or "*laughs*".
SOUND_ANNOTATION_PATTERN = re.compile(r"\[[^\]]*\]|^ *(?:\([^)]*\)|\*[^*]*\*) *$", re.MULTILINE)


class Transcription(BaseModel):
    text: str


@dataclass(frozen=True)
class SpeechModel:
    """A model behind whisper.cpp's transcription API."""

    client: httpx.Client
    name: str

    def transcribe_wav(self, wav: bytes, language: LangCode | None) -> str:
        deadline = time.monotonic() + REQUEST_TIMEOUT_SECONDS

        def generate_transcript(temperature: float) -> str:
            request = self.client.build_request(
                "POST",
                "/v1/audio/transcriptions",
                files={"file": ("clip.wav", wav, "audio/wav")},
                # whisper.cpp reuses a failed request's value for any field that is omitted.
                data={
                    "model": self.name,
                    "language": language or "auto",
                    "temperature": str(temperature),
                    "response_format": "json",
                },
                timeout=get_remaining_seconds(deadline),
            )
            return parse_transcript(send_request(self.client, request, Transcription).text)

        return retry_invalid_output(generate_transcript, SPEECH_TEMPERATURES, deadline)


def parse_transcript(output: str) -> str:
    # Each line is a segment that carries its own leading space and can end inside a word.
    unwrapped_text = SOUND_ANNOTATION_PATTERN.sub("", output).replace("\n", "")
    transcript = " ".join(clean_output(unwrapped_text).split())
    if not has_content(transcript):
        raise NoSpeechError("transcript has no letter or digit")
    validate_repetitions(transcript, MAX_SPOKEN_REPETITIONS)
    return transcript
