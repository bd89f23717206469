from collections.abc import Sequence

from engine.detection import detect_language
from engine.interface import LanguageDetection
from engine.languages import LangCode
from engine.ocr.text import HOMOGLYPH_TEXT, is_latin, measure_text

MIN_NON_LATIN_SHARE = 0.15


def detect_page_language(texts: Sequence[str]) -> LanguageDetection:
    page_text = " ".join(texts)
    if HOMOGLYPH_TEXT.fullmatch(page_text):
        candidates = dict.fromkeys([*detect_language(page_text).candidates[:1], LangCode.EN, LangCode.RU])
        return LanguageDetection(tuple(candidates), confidence=1 / len(candidates))
    # On a bilingual sign the Latin text is a translation or a transliteration, so the other script decides.
    non_latin_text = " ".join(word for word in page_text.split() if not is_latin(word))
    is_non_latin = measure_text(non_latin_text) >= MIN_NON_LATIN_SHARE * measure_text(page_text)
    return detect_language(non_latin_text if is_non_latin else page_text)
