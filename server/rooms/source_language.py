import re

from engine.languages import LangCode
from engine.links import remove_links
from engine.loader import get_engine

MIN_SENTENCE_WORD_COUNT = 3
MIN_SENTENCE_SYLLABIC_CHARACTER_COUNT = 5
# Stricter than MIN_DETECTION_CONFIDENCE, because the home language is almost always right.
MIN_OVERRIDE_CONFIDENCE = 0.9
# Thai, kana, Han and Hangul, in which a sentence has few spaces or none.
SYLLABIC_CHARACTER_PATTERN = re.compile("[\u0e00-\u0e7f\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7af]")


def detect_source_language(text: str, home_language: LangCode) -> LangCode:
    """Return `home_language`, unless `text` is a full sentence that is confidently in another language."""
    words = extract_ordinary_words(text)
    if not is_full_sentence(words):
        return home_language
    detection = get_engine().detect_language(" ".join(words))
    return detection.candidates[0] if detection.confidence >= MIN_OVERRIDE_CONFIDENCE else home_language


def extract_ordinary_words(text: str) -> list[str]:
    """Omit links, and capitalized words after the first: one foreign name would decide the detection."""
    words = [token for token in remove_links(text).split() if any(map(str.isalpha, token))]
    return words[:1] + [word for word in words[1:] if not word.istitle()]


def is_full_sentence(words: list[str]) -> bool:
    character_count = len(SYLLABIC_CHARACTER_PATTERN.findall("".join(words)))
    return len(set(words)) >= MIN_SENTENCE_WORD_COUNT or character_count >= MIN_SENTENCE_SYLLABIC_CHARACTER_COUNT
