from collections.abc import Iterator, Sequence

from PIL import ImageStat
from PIL.Image import Image

from dev.french_menu import build_menu_blocks
from engine.detection import detect_language
from engine.interface import (
    REQUEST_TIMEOUT_SECONDS,
    LanguageDetection,
    Summary,
    Translation,
    TranslationEngine,
)
from engine.languages import LangCode
from engine.ocr.exposure import is_dark
from engine.ocr.results import OcrResult

FAKE_TRANSCRIPT = "Where is the station?"
FAKE_IDIOM_NOTE = "This is a figure of speech, translated by its meaning."
FAKE_CONFIDENCE = 0.9
KNOWN_IDIOMS = ("cats and dogs", "piece of cake", "break a leg", "pijpenstelen", "bułka z masłem")
FAKE_OVERVIEW_LENGTH = 300
MAX_BLANK_STANDARD_DEVIATION = 2


class FakeEngine(TranslationEngine):
    """A deterministic engine that needs no model server."""

    def transcribe_audio(self, audio: bytes, language: LangCode | None) -> str:
        return FAKE_TRANSCRIPT

    def translate_text(
        self,
        text: str,
        *,
        source_lang: LangCode,
        target_lang: LangCode,
        context: Sequence[str] = (),
        timeout_seconds: float = REQUEST_TIMEOUT_SECONDS,
    ) -> Translation:
        has_idiom = any(idiom in text.casefold() for idiom in KNOWN_IDIOMS)
        return Translation(f"[{target_lang}] {text}", FAKE_IDIOM_NOTE if has_idiom else None)

    def translate_blocks(
        self, blocks: Sequence[str], *, source_lang: LangCode, target_lang: LangCode, page_text: str
    ) -> Iterator[Translation]:
        for block in blocks:
            yield self.translate_text(block, source_lang=source_lang, target_lang=target_lang)

    def detect_language(self, text: str) -> LanguageDetection:
        candidates = detect_language(text).candidates
        return LanguageDetection(candidates, FAKE_CONFIDENCE if candidates else 0.0)

    def summarize_transcript(self, window_text: str, *, previous_overview: str, language: LangCode) -> Summary:
        last_line = window_text.splitlines()[-1]
        prefix = f"[{language}]"
        return Summary(
            window_summary=f"{prefix} {last_line}",
            overview=f"{previous_overview or prefix} {last_line}"[:FAKE_OVERVIEW_LENGTH],
        )

    def run_ocr(self, image: Image, language: LangCode | None) -> OcrResult:
        """Return no text for a blank image, and the demo menu for any other image."""
        if max(ImageStat.Stat(image).stddev) < MAX_BLANK_STANDARD_DEVIATION:
            return OcrResult(is_dark=is_dark(image))
        return OcrResult(
            blocks=build_menu_blocks(image.width, image.height),
            language=language or LangCode.FR,
            language_confidence=FAKE_CONFIDENCE,
            candidate_languages=(language or LangCode.FR,),
            is_dark=is_dark(image),
        )
