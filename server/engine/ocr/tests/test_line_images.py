import numpy as np
import pytest

from engine.ocr.line_images import (
    LINE_HEIGHT_PIXELS,
    extract_ink,
    measure_background_color,
    remove_border_ink,
    straighten_line,
)
from engine.ocr.results import RotatedBox

LINE_WIDTH_PIXELS = 800
BLACK = (0, 0, 0)
WHITE = (255, 255, 255)


def build_stroke_mask(curve_pixels=0):
    """Vertical strokes that stand for letters, on a baseline that sags by `curve_pixels`."""
    rows, columns = np.indices((LINE_HEIGHT_PIXELS, LINE_WIDTH_PIXELS))
    centerline = LINE_HEIGHT_PIXELS / 2 + curve_pixels * (np.sin(np.pi * columns / LINE_WIDTH_PIXELS) - 0.5)
    return (abs(rows - centerline) < 8) & (abs(columns % 10 - 5) <= 1)


def paint_mask(mask, text_color=BLACK, background_color=WHITE):
    return np.where(mask[..., np.newaxis], text_color, background_color).astype(np.uint8)


@pytest.mark.parametrize("colors", [(BLACK, WHITE), (WHITE, (20, 70, 150)), ((200, 30, 30), (30, 120, 30))])
def test_extracts_text_of_any_color(colors):
    mask = build_stroke_mask()

    assert np.array_equal(extract_ink(paint_mask(mask, *colors)) > 127, mask)


def test_background_color_ignores_the_frame_of_a_sign():
    framed_mask = np.pad(build_stroke_mask(), 3, constant_values=True)
    sign = paint_mask(framed_mask, WHITE, background_color=(0x10, 0x70, 0x40))

    assert measure_background_color(sign, RotatedBox(0, 0, sign.shape[1], sign.shape[0], 0)) == "#107040"


def test_removes_descenders_of_the_line_above():
    mask = build_stroke_mask()
    ink = np.uint8(255) * (mask | np.roll(mask, -26, axis=0))

    assert np.array_equal(remove_border_ink(ink) > 0, mask)


def test_straightens_a_curved_line():
    curve_pixels = 24

    straight_line = straighten_line(paint_mask(build_stroke_mask(curve_pixels)))

    stroke_tops = (straight_line[:, 5::10, 0] < 127).argmax(axis=0)
    assert np.ptp(stroke_tops) < curve_pixels / 4


def test_keeps_the_letters_of_an_underlined_line():
    underlined_mask = build_stroke_mask()
    underlined_mask[44:50] = True

    straight_line = straighten_line(paint_mask(underlined_mask))

    assert np.count_nonzero(straight_line[..., 0] < 127) == pytest.approx(underlined_mask.sum(), rel=0.1)
