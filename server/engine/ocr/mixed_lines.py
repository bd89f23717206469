"""Reads lines in a script that needs Tesseract, with the Latin names, prices and translations among them."""

import re
from collections.abc import Sequence

from cv2.typing import MatLike

from engine.languages import LangCode
from engine.ocr import rapid, tesseract
from engine.ocr.parallel import map_batches_in_parallel
from engine.ocr.prediction import Prediction, select_most_confident
from engine.ocr.scripts import is_conclusive, is_in_script
from engine.ocr.text import measure_text

LATIN_LETTER = re.compile("[A-Za-z]")
# The English pack also captures short words of other scripts, but gains little confidence on those.
MIN_GAIN_PER_LATIN_LETTER = 0.2


def measure_latin_share(text: str) -> float:
    """An empty text counts as Latin, because the English pack can suppress a whole line."""
    return len(LATIN_LETTER.findall(text)) / len(text) if text else 1.0


def select_pack_prediction(with_english: Prediction, without_english: Prediction) -> Prediction:
    min_gain = MIN_GAIN_PER_LATIN_LETTER * measure_latin_share(with_english.text)
    return with_english if with_english.confidence > without_english.confidence + min_gain else without_english


def recognize_with_english(line_images: Sequence[MatLike], language: LangCode) -> list[Prediction]:
    predictions = tesseract.recognize_lines(line_images, [language, LangCode.EN])
    indexes = [index for index, prediction in enumerate(predictions) if measure_latin_share(prediction.text) > 0]
    alternatives = tesseract.recognize_lines([line_images[index] for index in indexes], [language])
    for index, alternative in zip(indexes, alternatives, strict=True):
        predictions[index] = select_pack_prediction(predictions[index], alternative)
    return predictions


def select_prediction(tesseract_prediction: Prediction, rapid_prediction: Prediction, language: LangCode) -> Prediction:
    rapid_omits_letters = measure_text(rapid_prediction.text) < measure_text(tesseract_prediction.text)
    if is_in_script(tesseract_prediction, language) and (rapid_omits_letters or not rapid_prediction.is_reliable):
        return tesseract_prediction
    return select_most_confident(rapid_prediction, tesseract_prediction)


def verify_prediction(prediction: Prediction, line_image: MatLike, language: LangCode) -> Prediction:
    if is_conclusive(prediction, language):
        return prediction
    return select_prediction(prediction, rapid.recognize_line(line_image), language)


def recognize_batch(line_images: Sequence[MatLike], language: LangCode) -> list[Prediction]:
    if language != LangCode.VI and LangCode.EN in tesseract.list_installed_languages():
        predictions = recognize_with_english(line_images, language)
    else:
        predictions = tesseract.recognize_lines(line_images, [language])
    return [verify_prediction(*pair, language) for pair in zip(predictions, line_images, strict=True)]


def recognize_with_tesseract(line_images: Sequence[MatLike], language: LangCode) -> list[Prediction]:
    return map_batches_in_parallel(lambda batch: recognize_batch(batch, language), line_images)
