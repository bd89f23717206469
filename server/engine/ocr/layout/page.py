import math
from collections.abc import Sequence
from dataclasses import replace
from statistics import fmean

from engine.ocr.geometry import get_center
from engine.ocr.layout.lines import TextLine
from engine.ocr.layout.paragraphs import Paragraph, group_paragraphs
from engine.ocr.layout.reading_order import order_paragraphs
from engine.ocr.layout.rows import merge_rows

MIN_PRECISE_ANGLE_ASPECT_RATIO = 4


def correct_angle(line: TextLine, lines: Sequence[TextLine]) -> TextLine:
    """Give a short line the angle of the long lines near it."""
    if line.box.w >= MIN_PRECISE_ANGLE_ASPECT_RATIO * line.box.h:
        return line
    center = get_center(line.box)
    weights = [(other.box.w**2 / (other.box.w + math.dist(center, get_center(other.box)))) ** 2 for other in lines]
    return replace(line, box=replace(line.box, angle=fmean([other.box.angle for other in lines], weights)))


def analyze_layout(lines: Sequence[TextLine]) -> list[Paragraph]:
    """Return the paragraphs in reading order: horizontal text, then text that runs down, then text that runs up."""
    paragraphs = []
    for quarter_turns in (0, 1, -1):
        parallel_lines = [line for line in lines if (line.box.angle + 45) // 90 == quarter_turns]
        rows = merge_rows([correct_angle(line, parallel_lines) for line in parallel_lines])
        paragraphs += order_paragraphs(group_paragraphs(rows))
    return paragraphs
