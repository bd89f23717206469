"""Builds lines on a grid of ems, so that a test reads like its page."""

from dataclasses import replace

from engine.ocr.geometry import build_box, get_center, rotate_point
from engine.ocr.layout.lines import TextLine
from engine.ocr.layout.page import analyze_layout
from engine.ocr.results import RotatedBox
from engine.ocr.text import measure_text

EM_PIXELS = 20
LINE_HEIGHT_PIXELS = 24
LINE_PITCH_PIXELS = 28


def build_line(text, *, row=0, left_ems=0, scale=1):
    width = measure_text(text) * EM_PIXELS * scale
    return TextLine(
        text, RotatedBox(left_ems * EM_PIXELS, row * LINE_PITCH_PIXELS, width, LINE_HEIGHT_PIXELS * scale, 0)
    )


def build_column(*texts, first_row=0, left_ems=0):
    """An empty text leaves its row blank."""
    return [build_line(text, row=first_row + index, left_ems=left_ems) for index, text in enumerate(texts) if text]


def rotate_lines(lines, degrees):
    return [
        replace(line, box=build_box(rotate_point(get_center(line.box), degrees), line.box.w, line.box.h, degrees))
        for line in lines
    ]


def read_page(lines):
    return [paragraph.text for paragraph in analyze_layout(lines)]
