"""Reads every line of a page, each with the recognizer that suits it."""

import math
from collections.abc import Sequence
from itertools import chain

from cv2.typing import MatLike

from engine.languages import LangCode
from engine.ocr import rapid, tesseract
from engine.ocr.page_language import detect_page_language
from engine.ocr.parallel import THREAD_COUNT, map_in_parallel
from engine.ocr.prediction import RELIABLE_CONFIDENCE, Prediction, select_most_confident
from engine.ocr.scripts import (
    MIN_SCRIPT_CONFIDENCE,
    ScriptMatch,
    identify_script,
    is_in_script,
    list_tesseract_languages,
)
from engine.ocr.text import measure_text

MIN_SECOND_SCRIPT_CONFIDENCE = 0.8


def is_conclusive(prediction: Prediction, language: LangCode) -> bool:
    return is_in_script(prediction, language) and prediction.confidence >= RELIABLE_CONFIDENCE


def verify_prediction(prediction: Prediction, line_image: MatLike, language: LangCode) -> Prediction:
    """Return Tesseract's `prediction`, or RapidOCR's for a line that it reads better."""
    if is_conclusive(prediction, language):
        return prediction
    alternative = rapid.recognize_line(line_image)
    if not prediction.text and alternative.confidence < RELIABLE_CONFIDENCE:
        # With English added, Tesseract returns nothing for some lines that `language` alone reads.
        [prediction] = tesseract.recognize_lines([line_image], [language])
    if is_in_script(prediction, language) and measure_text(prediction.text) > measure_text(alternative.text):
        return prediction
    return select_most_confident(alternative, prediction)


def recognize_with_tesseract(line_images: Sequence[MatLike], language: LangCode) -> list[Prediction]:
    # English covers names and addresses in Latin letters, but it also captures short Armenian words.
    adds_english = language not in (LangCode.HY, LangCode.VI) and LangCode.EN in tesseract.list_installed_languages()
    languages = [language, LangCode.EN] if adds_english else [language]
    batch_size = math.ceil(len(line_images) / THREAD_COUNT)
    batches = [line_images[start : start + batch_size] for start in range(0, len(line_images), batch_size)]

    def recognize_batch(batch: Sequence[MatLike]) -> list[Prediction]:
        predictions = tesseract.recognize_lines(batch, languages)
        return [verify_prediction(*pair, language) for pair in zip(predictions, batch, strict=True)]

    return list(chain.from_iterable(map_in_parallel(recognize_batch, batches)))


def recognize_with_rapid(line_images: Sequence[MatLike]) -> list[Prediction]:
    """Lines that RapidOCR cannot read may be in another script, as on a bilingual sign."""
    predictions = rapid.recognize_lines(line_images)
    unread_images = {
        index: image for index, image in enumerate(line_images) if predictions[index].confidence < MIN_SCRIPT_CONFIDENCE
    }
    if unread_images and (language := identify_script([*unread_images.values()], None).tesseract_language):
        alternatives = recognize_with_tesseract([*unread_images.values()], language)
        for index, alternative in zip(unread_images, alternatives, strict=True):
            if alternative.confidence >= MIN_SECOND_SCRIPT_CONFIDENCE and len(alternative.text) > 1:
                predictions[index] = alternative
    return predictions


def detect_text_language(predictions: Sequence[Prediction]) -> LangCode | None:
    return detect_page_language([prediction.text for prediction in predictions]).accepted_language


def restore_vietnamese(predictions: list[Prediction], line_images: Sequence[MatLike]) -> list[Prediction]:
    """RapidOCR omits Vietnamese vowels with full confidence, so only the language of its text reveals the loss."""
    if LangCode.VI not in tesseract.list_installed_languages():
        return predictions
    text_language = detect_text_language(predictions)
    if text_language not in (LangCode.VI, None):
        return predictions
    alternatives = recognize_with_tesseract(line_images, LangCode.VI)
    is_vietnamese = text_language == LangCode.VI or any(is_conclusive(line, LangCode.VI) for line in alternatives)
    return alternatives if is_vietnamese else predictions


def recognize_script(line_images: Sequence[MatLike], sample_language: LangCode) -> list[Prediction]:
    """A sample can lack the letters that distinguish Russian, Ukrainian and Bulgarian, so the whole text decides."""
    predictions = recognize_with_tesseract(line_images, sample_language)
    text_language = detect_text_language(predictions)
    if text_language == sample_language or text_language not in list_tesseract_languages(None):
        return predictions
    alternatives = recognize_with_tesseract(line_images, text_language)
    return max(predictions, alternatives, key=lambda lines: sum(line.confidence for line in lines))


def recognize_page(line_images: Sequence[MatLike], script: ScriptMatch, language: LangCode | None) -> list[Prediction]:
    if language in list_tesseract_languages(None):
        return recognize_with_tesseract(line_images, language)
    if script.tesseract_language:
        return recognize_script(line_images, script.tesseract_language)
    predictions = recognize_with_rapid(line_images)
    return predictions if language else restore_vietnamese(predictions, line_images)
