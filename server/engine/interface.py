from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Protocol

from PIL.Image import Image

from engine.languages import LangCode
from engine.ocr.results import OcrResult

# Below the app's 15 s request timeout, so that a hung model server produces a specific error.
REQUEST_TIMEOUT_SECONDS = 14.0
BACKGROUND_TIMEOUT_SECONDS = 90.0
MIN_DETECTION_CONFIDENCE = 0.6
MAX_IDIOM_NOTE_LENGTH = 200
MAX_SUMMARY_WINDOW_LENGTH = 2000


@dataclass(frozen=True)
class Translation:
    text: str
    idiom_note: str | None = None


@dataclass(frozen=True)
class LanguageDetection:
    """`candidates` is ordered most likely first, and `confidence` refers to the first one.

    Text with no letters of a supported script has no candidates and a confidence of 0.
    """

    candidates: tuple[LangCode, ...]
    confidence: float

    @property
    def accepted_language(self) -> LangCode | None:
        return self.candidates[0] if self.confidence >= MIN_DETECTION_CONFIDENCE else None


@dataclass(frozen=True)
class Summary:
    window_summary: str
    overview: str


class TranslationEngine(Protocol):
    """All language work. Implementations are thread-safe, and every method blocks.

    A method that calls a model can raise EngineUnavailableError or InvalidModelOutputError.
    """

    def transcribe_audio(self, audio: bytes, language: LangCode | None) -> str:
        """Return the words in an m4a, webm or wav clip, or raise a RejectedAudioError."""

    def translate_text(
        self,
        text: str,
        *,
        source_lang: LangCode,
        target_lang: LangCode,
        context: Sequence[str] = (),
        timeout_seconds: float = REQUEST_TIMEOUT_SECONDS,
    ) -> Translation:
        """Translate by meaning. `context` holds the source text of earlier turns, oldest first.

        `timeout_seconds` covers all segments of `text`, so a Celery task passes BACKGROUND_TIMEOUT_SECONDS for each.
        """

    def translate_blocks(
        self, blocks: Sequence[str], *, source_lang: LangCode, target_lang: LangCode, page_text: str
    ) -> Iterator[Translation]:
        """The batch form of `translate_text`: yield one result per block, in the same order.

        Results arrive one bounded batch at a time, each within BACKGROUND_TIMEOUT_SECONDS.
        """

    def detect_language(self, text: str) -> LanguageDetection:
        """Rank the supported languages for `text`, without calling a model server."""

    def summarize_transcript(self, window_text: str, *, previous_overview: str, language: LangCode) -> Summary:
        """Summarize `window_text` in `language`, and merge it into `previous_overview`.

        The caller limits `window_text` to MAX_SUMMARY_WINDOW_LENGTH characters.
        """

    def run_ocr(self, image: Image, language: LangCode | None) -> OcrResult:
        """Recognize the text in `image`. With `language=None`, also detect its language."""
