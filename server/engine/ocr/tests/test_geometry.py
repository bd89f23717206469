import numpy as np

from engine.ocr.geometry import get_corners, merge_overlapping_boxes, reorient_box
from engine.ocr.results import RotatedBox


def test_positive_angle_rotates_clockwise_about_the_center():
    corners = get_corners(RotatedBox(0, 0, 40, 20, 90))

    assert np.allclose(corners, [(30, -10), (30, 30), (10, 30), (10, -10)])


def test_reoriented_box_covers_the_same_pixels():
    box = RotatedBox(10, 20, 30, 200, 5)

    assert np.allclose(sorted(get_corners(reorient_box(box, 90))), sorted(get_corners(box)))


def test_overlapping_parts_of_a_line_are_merged():
    boxes = [RotatedBox(0, 0, 110, 20, 0), RotatedBox(100, 0, 100, 20, 0)]

    assert merge_overlapping_boxes(boxes) == [RotatedBox(0, 0, 200, 20, 0)]


def test_overlapping_consecutive_lines_stay_separate():
    boxes = [RotatedBox(0, 0, 200, 20, 0), RotatedBox(0, 12, 200, 20, 0)]

    assert merge_overlapping_boxes(boxes) == boxes
