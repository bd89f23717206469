import re

from engine.detection import is_valid_japanese_script
from engine.languages import LangCode
from engine.links import remove_links
from engine.loader import get_engine
from engine.ocr.text import is_latin

MIN_SENTENCE_WORD_COUNT = 3
MIN_SENTENCE_SYLLABIC_CHARACTER_COUNT = 5
# Stricter than MIN_DETECTION_CONFIDENCE, because the home language is almost always right.
MIN_OVERRIDE_CONFIDENCE = 0.9
NON_LATIN_LANGUAGES = {LangCode(code) for code in ("zh", "ja", "ko", "th", "ru", "uk", "bg", "hy")}
# Thai, kana, Han and Hangul, in which a sentence has few spaces or none.
SYLLABIC_CHARACTER_PATTERN = re.compile("[\u0e00-\u0e7f\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7af]")


def detect_source_language(text: str, home_language: LangCode) -> LangCode:
    """Return `home_language`, unless `text` is a full sentence that is confidently in another language."""
    words = extract_ordinary_words(text)
    if home_language in NON_LATIN_LANGUAGES:
        # English terms inside a sentence can have more letters than the rest of it.
        words = [word for word in words if not is_latin(word)] or words
    if not is_full_sentence(words):
        return home_language
    sentence = " ".join(words)
    detection = get_engine().detect_language(sentence)
    if (
        home_language == LangCode.JA
        and detection.accepted_language == LangCode.ZH
        and is_valid_japanese_script(sentence)
    ):
        return home_language
    return detection.candidates[0] if detection.confidence >= MIN_OVERRIDE_CONFIDENCE else home_language


def extract_ordinary_words(text: str) -> list[str]:
    """Omit links, and capitalized words after the first: one foreign name would decide the detection."""
    words = [token for token in remove_links(text).split() if any(map(str.isalpha, token))]
    return words[:1] + [word for word in words[1:] if not word.istitle()]


def is_full_sentence(words: list[str]) -> bool:
    character_count = len(SYLLABIC_CHARACTER_PATTERN.findall("".join(words)))
    return len(set(words)) >= MIN_SENTENCE_WORD_COUNT or character_count >= MIN_SENTENCE_SYLLABIC_CHARACTER_COUNT
