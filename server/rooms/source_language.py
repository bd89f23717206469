import re

from engine.languages import LangCode
from engine.loader import get_engine

MIN_SENTENCE_WORD_COUNT = 3
MIN_SENTENCE_SYLLABIC_CHARACTER_COUNT = 5
# Stricter than MIN_DETECTION_CONFIDENCE, because the home language is almost always right.
MIN_OVERRIDE_CONFIDENCE = 0.9
# Thai, kana, Han and Hangul, in which a sentence has few spaces or none.
SYLLABIC_CHARACTER_PATTERN = re.compile("[\u0e00-\u0e7f\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7af]")


def detect_source_language(text: str, home_language: LangCode) -> LangCode:
    """Return `home_language`, unless `text` is a full sentence that is confidently in another language."""
    if not is_full_sentence(text):
        return home_language
    detection = get_engine().detect_language(text)
    return detection.candidates[0] if detection.confidence >= MIN_OVERRIDE_CONFIDENCE else home_language


def is_full_sentence(text: str) -> bool:
    word_count = sum(any(map(str.isalpha, token)) for token in text.split())
    syllabic_character_count = len(SYLLABIC_CHARACTER_PATTERN.findall(text))
    return word_count >= MIN_SENTENCE_WORD_COUNT or syllabic_character_count >= MIN_SENTENCE_SYLLABIC_CHARACTER_COUNT
