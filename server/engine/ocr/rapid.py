"""Detects text in any script, and recognizes Latin, Chinese and Japanese, with the models in RapidOCR's wheel."""

import math
from collections.abc import Sequence
from functools import cache

import cv2
from cv2.typing import MatLike
from PIL import ImageOps
from PIL.Image import Image
from rapidocr import RapidOCR
from rapidocr.ch_ppocr_det.utils import TextDetOutput
from rapidocr.ch_ppocr_rec.typings import TextRecOutput

from engine.ocr.geometry import Point, enclose_points
from engine.ocr.line_images import measure_letter_width
from engine.ocr.parallel import THREAD_COUNT, map_in_parallel
from engine.ocr.prediction import Prediction, select_most_confident
from engine.ocr.results import RotatedBox
from engine.ocr.text import measure_text, normalize_text

DETECTION_SIDE_PIXELS = 1280
MIN_DETECTION_SIDE_PIXELS = 256
MAX_DETECTION_SCALE = 2
# The recognizer scores unreadable text up to 0.8, and correct text above 0.95.
CALIBRATION_EXPONENT = 4
MIN_EMS_PER_LINE_HEIGHT = 1.1
RETRY_INSET_PER_LINE_HEIGHT = 0.12

SHARED_PARAMETERS = {"Global.log_level": "error", "Global.use_cls": False, "Global.use_preprocess_img": False}


@cache
def load_detector() -> RapidOCR:
    return RapidOCR(
        params={
            **SHARED_PARAMETERS,
            "Global.use_rec": False,
            "Det.limit_type": "max",
            "Det.limit_side_len": DETECTION_SIDE_PIXELS,
            # The default mode scores a line's bounding rectangle, and so discards curved lines.
            "Det.score_mode": "slow",
            "EngineConfig.onnxruntime.intra_op_num_threads": THREAD_COUNT,
        }
    )


@cache
def load_recognizer() -> RapidOCR:
    return RapidOCR(
        params={**SHARED_PARAMETERS, "Global.use_det": False, "EngineConfig.onnxruntime.intra_op_num_threads": 1}
    )


def convert_quadrilateral(corners: Sequence[Point]) -> RotatedBox:
    """The angle, from -45 to 45 degrees, comes from the longest side: the image's edge can clip the others."""
    start, end = max(zip(corners, [*corners[1:], corners[0]], strict=True), key=lambda side: math.dist(*side))
    angle = math.degrees(math.atan2(end[1] - start[1], end[0] - start[0]))
    return enclose_points(corners, (angle + 45) % 90 - 45)


def detect_boxes(image: Image) -> list[RotatedBox]:
    scale = min(DETECTION_SIDE_PIXELS / max(image.size), MAX_DETECTION_SCALE)
    min_side = round(MIN_DETECTION_SIDE_PIXELS / scale)
    padded_image = image.crop((0, 0, max(image.width, min_side), max(image.height, min_side)))
    output = load_detector()(ImageOps.scale(padded_image, scale))
    if not isinstance(output, TextDetOutput) or output.boxes is None:
        return []
    return [convert_quadrilateral(corners) for corners in (output.boxes / scale).tolist()]


def predict_text(line_image: MatLike) -> Prediction:
    output = load_recognizer()(cv2.cvtColor(line_image, cv2.COLOR_RGB2BGR))
    if not isinstance(output, TextRecOutput) or not output.txts or output.txts[0].isspace():
        return Prediction("", 0.0)
    text = normalize_text(output.txts[0])
    # The recognizer skips letters outside its alphabet without lowering its score.
    expected_ems = MIN_EMS_PER_LINE_HEIGHT * measure_letter_width(line_image)
    coverage = 1 if measure_text(text) >= expected_ems else measure_text(text) / expected_ems
    return Prediction(text, output.scores[0] ** CALIBRATION_EXPONENT * coverage)


def recognize_line(line_image: MatLike) -> Prediction:
    prediction = predict_text(line_image)
    if prediction.is_reliable:
        return prediction
    # Parts of adjacent lines confuse the recognizer, so a tighter crop can succeed.
    inset = math.ceil(RETRY_INSET_PER_LINE_HEIGHT * len(line_image))
    return select_most_confident(prediction, predict_text(line_image[inset:-inset]))


def recognize_lines(line_images: Sequence[MatLike]) -> list[Prediction]:
    return map_in_parallel(recognize_line, line_images)
