import unicodedata
from functools import cache

from lingua import IsoCode639_1, LanguageDetector, LanguageDetectorBuilder

from engine.interface import LanguageDetection
from engine.languages import LangCode
from engine.links import remove_links

CANDIDATE_COUNT = 3
# Lingua's scores understate its accuracy, so they are raised to this power and renormalized.
CALIBRATION_EXPONENT = 2.5


@cache
def load_detector() -> LanguageDetector:
    iso_codes = [IsoCode639_1.from_str(code) for code in LangCode.values]
    builder = LanguageDetectorBuilder.from_iso_codes_639_1(*iso_codes)
    return builder.with_preloaded_language_models().build()


def detect_language(text: str) -> LanguageDetection:
    words = remove_links(unicodedata.normalize("NFC", text))
    scores = load_detector().compute_language_confidence_values(words)
    weights = {
        LangCode[score.language.iso_code_639_1.name]: score.value**CALIBRATION_EXPONENT
        for score in scores
        if score.value > 0
    }
    if not weights:
        return LanguageDetection(candidates=(), confidence=0.0)
    return LanguageDetection(
        candidates=tuple(weights)[:CANDIDATE_COUNT],
        confidence=max(weights.values()) / sum(weights.values()),
    )


def is_valid_japanese_script(text: str) -> bool:
    """Lingua reports any text without kana as Chinese. Only a letter that Shift JIS lacks rules out Japanese."""
    return all(character.encode("shift_jis", errors="ignore") for character in text if character.isalpha())
