from collections.abc import Sequence

from engine.detection import detect_language, is_valid_japanese_script
from engine.interface import LanguageDetection
from engine.languages import LangCode
from engine.ocr.text import HOMOGLYPH_TEXT, VIETNAMESE_LETTER, WORD, is_latin, measure_text

MIN_LOCAL_TEXT_SHARE = 0.15
MAX_SHORT_TEXT_WORD_COUNT = 2
MAX_SHORT_TEXT_HAN_COUNT = 8
# Related languages share words, so at MIN_DETECTION_CONFIDENCE a tenth of single words get the wrong language.
MIN_SHORT_TEXT_CONFIDENCE = 0.95


def build_uncertain_detection(*languages: LangCode) -> LanguageDetection:
    candidates = tuple(dict.fromkeys(languages))
    return LanguageDetection(candidates, confidence=1 / len(candidates))


def select_local_text(page_text: str) -> str:
    """On a bilingual sign, the plain Latin text is a translation or a transliteration of the local text."""
    local_text = " ".join(word for word in page_text.split() if not is_latin(word) or VIETNAMESE_LETTER.search(word))
    return local_text if measure_text(local_text) >= MIN_LOCAL_TEXT_SHARE * measure_text(page_text) else page_text


def is_short_kanji_text(text: str) -> bool:
    return sum(map(str.isalpha, text)) <= MAX_SHORT_TEXT_HAN_COUNT and is_valid_japanese_script(text)


def detect_page_language(texts: Sequence[str]) -> LanguageDetection:
    page_text = " ".join(texts)
    text = select_local_text(page_text)
    detection = detect_language(text)
    if HOMOGLYPH_TEXT.fullmatch(page_text):
        return build_uncertain_detection(*detection.candidates[:2], LangCode.EN, LangCode.RU)
    if detection.accepted_language == LangCode.ZH and is_short_kanji_text(text):
        return build_uncertain_detection(LangCode.ZH, LangCode.JA)
    if len(WORD.findall(text)) <= MAX_SHORT_TEXT_WORD_COUNT and 0 < detection.confidence < MIN_SHORT_TEXT_CONFIDENCE:
        return build_uncertain_detection(*detection.candidates)
    return detection
