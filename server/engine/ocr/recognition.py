"""Reads every line of a page, each with the recognizer that suits it."""

from collections.abc import Sequence

from cv2.typing import MatLike

from engine.languages import LangCode
from engine.ocr import rapid, tesseract
from engine.ocr.diacritics import restore_diacritics, strip_diacritics
from engine.ocr.mixed_lines import recognize_with_tesseract
from engine.ocr.page_language import detect_page_language
from engine.ocr.prediction import Prediction
from engine.ocr.scripts import ScriptMatch, identify_script, is_conclusive, list_tesseract_languages

MAX_UNREAD_CONFIDENCE = 0.5
MIN_SECOND_SCRIPT_CONFIDENCE = 0.8


def recognize_with_rapid(line_images: Sequence[MatLike]) -> list[Prediction]:
    """Lines that RapidOCR cannot read may be in another script, as on a bilingual sign."""
    predictions = rapid.recognize_lines(line_images)
    unread_images = {
        index: image for index, image in enumerate(line_images) if predictions[index].confidence < MAX_UNREAD_CONFIDENCE
    }
    if unread_images and (language := identify_script([*unread_images.values()], None).tesseract_language):
        alternatives = recognize_with_tesseract([*unread_images.values()], language)
        for index, alternative in zip(unread_images, alternatives, strict=True):
            if alternative.confidence >= MIN_SECOND_SCRIPT_CONFIDENCE and len(alternative.text) > 1:
                predictions[index] = alternative
    return predictions


def detect_text_language(predictions: Sequence[Prediction]) -> LangCode | None:
    return detect_page_language([prediction.text for prediction in predictions]).accepted_language


def recognize_rapid_page(line_images: Sequence[MatLike], language: LangCode | None) -> list[Prediction]:
    predictions = recognize_with_rapid(line_images)
    # Lines with diacritics go first, so that English translations on the page do not decide.
    accented_lines = [line for line in predictions if strip_diacritics(line.text) != line.text]
    text_language = language or detect_text_language(accented_lines) or detect_text_language(predictions)
    # RapidOCR omits Vietnamese vowels with full confidence, so only the language of its text reveals the loss.
    if text_language in (LangCode.VI, None) and LangCode.VI in tesseract.list_installed_languages():
        alternatives = recognize_with_tesseract(line_images, LangCode.VI)
        if text_language == LangCode.VI or any(is_conclusive(line, LangCode.VI) for line in alternatives):
            return alternatives
    return restore_diacritics(predictions, line_images, text_language) if text_language else predictions


def recognize_tesseract_page(line_images: Sequence[MatLike], sample_language: LangCode) -> list[Prediction]:
    """A sample can lack the letters that distinguish Russian, Ukrainian and Bulgarian, so the whole text decides."""
    predictions = recognize_with_tesseract(line_images, sample_language)
    text_language = detect_text_language(predictions)
    if text_language == sample_language or text_language not in list_tesseract_languages():
        return predictions
    alternatives = recognize_with_tesseract(line_images, text_language)
    return max(predictions, alternatives, key=lambda lines: sum(line.confidence for line in lines))


def recognize_page(line_images: Sequence[MatLike], script: ScriptMatch, language: LangCode | None) -> list[Prediction]:
    if language in list_tesseract_languages():
        return recognize_with_tesseract(line_images, language)
    if script.tesseract_language:
        return recognize_tesseract_page(line_images, script.tesseract_language)
    return recognize_rapid_page(line_images, language)
