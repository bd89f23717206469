from collections.abc import Sequence

from cv2.typing import MatLike

from engine.languages import LangCode
from engine.ocr import rapid
from engine.ocr.geometry import reorient_box
from engine.ocr.line_images import extract_line_image
from engine.ocr.prediction import RELIABLE_CONFIDENCE
from engine.ocr.results import RotatedBox
from engine.ocr.scripts import SAMPLE_LINE_COUNT, ScriptMatch, identify_script

MIN_LINE_ASPECT_RATIO = 1.5
# Most text is upright, so another orientation must read clearly better.
MIN_ROTATION_CONFIDENCE_GAIN = 0.1


def is_vertical(box: RotatedBox) -> bool:
    return box.h > MIN_LINE_ASPECT_RATIO * box.w


def is_sideways(boxes: Sequence[RotatedBox]) -> bool:
    return sum(box.h for box in boxes if is_vertical(box)) > sum(box.w for box in boxes if not is_vertical(box))


def find_page_rotation(
    pixels: MatLike, boxes: Sequence[RotatedBox], language: LangCode | None
) -> tuple[int, ScriptMatch]:
    """Return the clockwise rotation that makes the text upright, and the script found at that rotation."""

    def score_rotation(degrees: int) -> ScriptMatch:
        reoriented_boxes = sorted((reorient_box(box, -degrees) for box in boxes), key=lambda box: box.w, reverse=True)
        sample = [extract_line_image(pixels, box) for box in reoriented_boxes[:SAMPLE_LINE_COUNT]]
        return identify_script(sample, language)

    rotation_degrees = 90 if is_sideways(boxes) else 0
    match = score_rotation(rotation_degrees)
    if rotation_degrees == 0 and match.confidence >= RELIABLE_CONFIDENCE:
        return 0, match
    opposite_match = score_rotation(rotation_degrees + 180)
    min_gain = MIN_ROTATION_CONFIDENCE_GAIN if rotation_degrees == 0 else 0
    if opposite_match.confidence > match.confidence + min_gain:
        return rotation_degrees + 180, opposite_match
    return rotation_degrees, match


def orient_line(pixels: MatLike, box: RotatedBox) -> RotatedBox:
    """A tall box on an upright page holds a narrow character, or a line that runs down or up."""
    if not is_vertical(box):
        return box

    def score_direction(degrees: int) -> float:
        confidence = rapid.recognize_line(extract_line_image(pixels, reorient_box(box, degrees))).confidence
        return confidence - MIN_ROTATION_CONFIDENCE_GAIN if degrees else confidence

    return reorient_box(box, max((0, 90, -90), key=score_direction))
