"""Restores the diacritics that RapidOCR drops, from Tesseract's pack for the language."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import replace

from cv2.typing import MatLike

from engine.languages import LangCode
from engine.ocr import tesseract
from engine.ocr.parallel import map_batches_in_parallel
from engine.ocr.prediction import Prediction
from engine.ocr.text import WORD

DIACRITIC_LANGUAGES = frozenset({LangCode.TR, LangCode.PL, LangCode.LV})
UNDECOMPOSED_LETTERS = str.maketrans("ıłŁ", "ilL")


def strip_diacritics(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFD", text.translate(UNDECOMPOSED_LETTERS))
    return "".join(character for character in decomposed_text if not unicodedata.combining(character))


def copy_diacritics(source: str, target: str) -> str:
    """Respell each word of `target` that differs from a word of `source` in its diacritics only."""
    source_words = WORD.findall(source)
    spellings = {strip_diacritics(word): word for word in source_words if not word.isascii()}

    def respell_word(match: re.Match[str]) -> str:
        return match[0] if match[0] in source_words else spellings.get(strip_diacritics(match[0]), match[0])

    return WORD.sub(respell_word, target)


def restore_diacritics(
    predictions: list[Prediction], line_images: Sequence[MatLike], language: LangCode
) -> list[Prediction]:
    if language not in DIACRITIC_LANGUAGES & tesseract.list_installed_languages():
        return predictions
    references = map_batches_in_parallel(lambda batch: tesseract.recognize_lines(batch, [language]), line_images)
    return [
        replace(prediction, text=copy_diacritics(reference.text, prediction.text))
        if reference.is_reliable
        else prediction
        for prediction, reference in zip(predictions, references, strict=True)
    ]
