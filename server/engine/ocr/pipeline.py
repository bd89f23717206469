from collections.abc import Sequence

import numpy as np
from cv2.typing import MatLike
from PIL import ImageOps
from PIL.Image import Image

from engine.interface import LanguageDetection
from engine.languages import LangCode
from engine.ocr.exposure import is_dark
from engine.ocr.framing import find_cut_off_edges
from engine.ocr.geometry import merge_overlapping_boxes
from engine.ocr.layout.lines import TextLine
from engine.ocr.layout.page import analyze_layout
from engine.ocr.layout.paragraphs import Paragraph
from engine.ocr.line_images import extract_line_image, measure_background_color
from engine.ocr.orientation import find_page_rotation, orient_line
from engine.ocr.page_language import detect_page_language
from engine.ocr.prediction import Prediction
from engine.ocr.rapid import detect_boxes
from engine.ocr.recognition import recognize_page
from engine.ocr.results import OcrResult, RotatedBox, TextBlock
from engine.ocr.scripts import ScriptMatch

MIN_LINE_CONFIDENCE = 0.35
# Icons and textures are misread as a few characters, so text this short must be reliable.
MAX_NOISE_LENGTH = 2
MIN_CUT_LINE_ASPECT_RATIO = 8


def is_legible(prediction: Prediction) -> bool:
    if len(prediction.text) <= MAX_NOISE_LENGTH:
        return prediction.is_reliable
    return prediction.confidence >= MIN_LINE_CONFIDENCE


def read_lines(
    pixels: MatLike, boxes: Sequence[RotatedBox], script: ScriptMatch, language: LangCode | None
) -> list[TextLine]:
    if not boxes:
        return []
    line_boxes = [orient_line(pixels, box) for box in merge_overlapping_boxes(boxes)]
    predictions = recognize_page([extract_line_image(pixels, box) for box in line_boxes], script, language)
    return [
        TextLine(prediction.text, box)
        for prediction, box in zip(predictions, line_boxes, strict=True)
        if is_legible(prediction)
    ]


def build_block(paragraph: Paragraph, pixels: MatLike) -> TextBlock:
    return TextBlock(
        paragraph.text, paragraph.box, paragraph.line_count, measure_background_color(pixels, paragraph.box)
    )


def run_ocr(image: Image, language: LangCode | None) -> OcrResult:
    """Recognize the text in an RGB image. With `language=None`, also detect its language."""
    empty_result = OcrResult(is_dark=is_dark(image))
    enhanced_image = ImageOps.autocontrast(image, preserve_tone=True)
    boxes = detect_boxes(enhanced_image)
    if not boxes:
        return empty_result

    rotation_degrees, script = find_page_rotation(np.asarray(enhanced_image), boxes, language)
    if rotation_degrees:
        # A second detection makes the result independent of how the phone was held.
        enhanced_image = enhanced_image.rotate(-rotation_degrees, expand=True)
        boxes = detect_boxes(enhanced_image)
    lines = read_lines(np.asarray(enhanced_image), boxes, script, language)
    paragraphs = analyze_layout(lines)
    if not paragraphs:
        return empty_result

    upright_pixels = np.asarray(image.rotate(-rotation_degrees, expand=True))
    texts = [paragraph.text for paragraph in paragraphs]
    detection = LanguageDetection((language,), confidence=1.0) if language else detect_page_language(texts)
    # A line that an edge cuts lengthwise is illegible, but is still detected.
    text_boxes = [line.box for line in lines] + [box for box in boxes if box.w > MIN_CUT_LINE_ASPECT_RATIO * box.h]
    return OcrResult(
        blocks=tuple(build_block(paragraph, upright_pixels) for paragraph in paragraphs),
        language=next(iter(detection.candidates), None),
        language_confidence=detection.confidence,
        candidate_languages=detection.candidates,
        rotation_degrees=rotation_degrees,
        is_dark=empty_result.is_dark,
        cut_off_edges=find_cut_off_edges(text_boxes, enhanced_image.size, rotation_degrees),
    )
