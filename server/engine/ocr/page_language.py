from collections.abc import Sequence

from engine.detection import detect_language
from engine.interface import LanguageDetection
from engine.languages import LangCode
from engine.ocr.text import HOMOGLYPH_TEXT, VIETNAMESE_LETTER, is_latin, measure_text

MIN_LOCAL_TEXT_SHARE = 0.15


def detect_page_language(texts: Sequence[str]) -> LanguageDetection:
    page_text = " ".join(texts)
    if HOMOGLYPH_TEXT.fullmatch(page_text):
        candidates = dict.fromkeys([*detect_language(page_text).candidates[:1], LangCode.EN, LangCode.RU])
        return LanguageDetection(tuple(candidates), confidence=1 / len(candidates))
    # On a bilingual sign, the plain Latin text is a translation or a transliteration of the local text.
    local_text = " ".join(word for word in page_text.split() if not is_latin(word) or VIETNAMESE_LETTER.search(word))
    is_local_language = measure_text(local_text) >= MIN_LOCAL_TEXT_SHARE * measure_text(page_text)
    return detect_language(local_text if is_local_language else page_text)
