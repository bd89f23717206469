"""Decides which recognizer can read a page, by trying each on a sample of its lines."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean

from cv2.typing import MatLike

from engine.languages import LangCode
from engine.ocr import rapid, tesseract
from engine.ocr.line_images import get_aspect_ratio
from engine.ocr.parallel import map_in_parallel
from engine.ocr.prediction import RELIABLE_CONFIDENCE, Prediction
from engine.ocr.text import (
    ARMENIAN_LETTERS,
    CYRILLIC_LETTERS,
    HOMOGLYPH_TEXT,
    KOREAN_LETTERS,
    THAI_LETTERS,
    VIETNAMESE_LETTER,
)

SAMPLE_LINE_COUNT = 4
MAX_SAMPLE_ASPECT_RATIO = 14
MIN_SCRIPT_CONFIDENCE = 0.5
MIN_SAMPLE_CONFIDENCE = 0.6
# Tesseract reads some Latin words as Cyrillic with confidence, so a small gain proves nothing.
MIN_CONFIDENCE_GAIN = 0.1
MAX_HOMOGLYPH_CONFIDENCE = 0.75

# The languages that need Tesseract, each with a pattern for text that RapidOCR omits or confuses.
SCRIPT_PATTERNS = {
    LangCode.RU: re.compile(f"[{CYRILLIC_LETTERS}]{{2}}"),
    LangCode.UK: re.compile(f"[{CYRILLIC_LETTERS}]{{2}}"),
    LangCode.BG: re.compile(f"[{CYRILLIC_LETTERS}]{{2}}"),
    LangCode.HY: re.compile(f"[{ARMENIAN_LETTERS}]{{2}}"),
    LangCode.TH: re.compile(f"[{THAI_LETTERS}]{{2}}"),
    LangCode.KO: re.compile(f"[{KOREAN_LETTERS}]"),
    LangCode.VI: VIETNAMESE_LETTER,
}


@dataclass(frozen=True)
class ScriptMatch:
    """`tesseract_language` is None when RapidOCR reads the sample best."""

    tesseract_language: LangCode | None
    confidence: float


def list_tesseract_languages() -> list[LangCode]:
    return [language for language in SCRIPT_PATTERNS if language in tesseract.list_installed_languages()]


def is_in_script(prediction: Prediction, language: LangCode) -> bool:
    return prediction.confidence >= MIN_SCRIPT_CONFIDENCE and bool(SCRIPT_PATTERNS[language].search(prediction.text))


def is_conclusive(prediction: Prediction, language: LangCode) -> bool:
    return prediction.is_reliable and is_in_script(prediction, language)


def cap_homoglyph_confidence(prediction: Prediction) -> float:
    """Text that looks the same in Latin and Cyrillic is weak evidence for either."""
    return min(prediction.confidence, MAX_HOMOGLYPH_CONFIDENCE if HOMOGLYPH_TEXT.fullmatch(prediction.text) else 1)


def identify_script(line_images: Sequence[MatLike], language: LangCode | None) -> ScriptMatch:
    longest_lines = sorted(line_images, key=get_aspect_ratio, reverse=True)[:SAMPLE_LINE_COUNT]
    sample = [image[:, : MAX_SAMPLE_ASPECT_RATIO * image.shape[0]] for image in longest_lines]
    weights = [get_aspect_ratio(image) for image in sample]
    rapid_confidences = [cap_homoglyph_confidence(prediction) for prediction in rapid.recognize_lines(sample)]
    rapid_match = ScriptMatch(None, fmean(rapid_confidences, weights))
    if min(rapid_confidences) >= RELIABLE_CONFIDENCE:
        return rapid_match

    def score_language(candidate: LangCode) -> ScriptMatch:
        confidences = [
            cap_homoglyph_confidence(prediction) if is_in_script(prediction, candidate) else 0.0
            for prediction in tesseract.recognize_lines(sample, [candidate])
        ]
        return ScriptMatch(candidate, fmean(map(max, confidences, rapid_confidences), weights))

    candidates = list_tesseract_languages()
    matches = map_in_parallel(score_language, [language] if language in candidates else candidates)
    best_match = max(matches, key=lambda match: match.confidence, default=rapid_match)
    min_confidence = max(rapid_match.confidence + MIN_CONFIDENCE_GAIN, MIN_SAMPLE_CONFIDENCE)
    return best_match if best_match.confidence >= min_confidence else rapid_match
