"""Geometry of rotated boxes. The y axis points down, so a positive angle is clockwise."""

import math
from collections.abc import Sequence
from statistics import fmean

from engine.ocr.results import RotatedBox

Point = tuple[float, float]

LINE_PART_TOLERANCE_PER_HEIGHT = 0.3


def rotate_point(point: Point, degrees: float) -> Point:
    x, y = point
    cosine, sine = math.cos(math.radians(degrees)), math.sin(math.radians(degrees))
    return x * cosine - y * sine, x * sine + y * cosine


def build_box(center: Point, width: float, height: float, angle: float) -> RotatedBox:
    return RotatedBox(center[0] - width / 2, center[1] - height / 2, width, height, angle)


def get_center(box: RotatedBox) -> Point:
    return box.x + box.w / 2, box.y + box.h / 2


def get_corners(box: RotatedBox) -> list[Point]:
    """Return the corners clockwise, starting at the top left."""
    center_x, center_y = get_center(box)
    offsets = [(-box.w / 2, -box.h / 2), (box.w / 2, -box.h / 2), (box.w / 2, box.h / 2), (-box.w / 2, box.h / 2)]
    return [(center_x + x, center_y + y) for x, y in (rotate_point(offset, box.angle) for offset in offsets)]


def expand_box(box: RotatedBox, margin: float) -> RotatedBox:
    return build_box(get_center(box), box.w + 2 * margin, box.h + 2 * margin, box.angle)


def reorient_box(box: RotatedBox, degrees: int) -> RotatedBox:
    """Return a box over the same pixels whose text direction is rotated by a multiple of 90 degrees."""
    width, height = (box.h, box.w) if degrees % 180 else (box.w, box.h)
    return build_box(get_center(box), width, height, box.angle + degrees)


def get_mean_angle(boxes: Sequence[RotatedBox]) -> float:
    """Wide boxes dominate, because the angle of a short word is imprecise."""
    return fmean([box.angle for box in boxes], weights=[box.w**2 for box in boxes])


def enclose_points(points: Sequence[Point], angle: float) -> RotatedBox:
    xs, ys = zip(*(rotate_point(point, -angle) for point in points), strict=True)
    center = rotate_point(((min(xs) + max(xs)) / 2, (min(ys) + max(ys)) / 2), angle)
    return build_box(center, max(xs) - min(xs), max(ys) - min(ys), angle)


def enclose_boxes(boxes: Sequence[RotatedBox]) -> RotatedBox:
    return enclose_points([corner for box in boxes for corner in get_corners(box)], get_mean_angle(boxes))


def measure_offset(origin: RotatedBox, other: RotatedBox) -> Point:
    """Return the offset between the centers, along and across the direction of the text."""
    (origin_x, origin_y), (other_x, other_y) = get_center(origin), get_center(other)
    wider_box = origin if origin.w >= other.w else other
    return rotate_point((other_x - origin_x, other_y - origin_y), -wider_box.angle)


def measure_horizontal_gap(first: RotatedBox, second: RotatedBox) -> float:
    """The result is negative when the boxes overlap along the direction of the text."""
    return abs(measure_offset(first, second)[0]) - (first.w + second.w) / 2


def are_overlapping_line_parts(first: RotatedBox, second: RotatedBox) -> bool:
    tolerance = LINE_PART_TOLERANCE_PER_HEIGHT * min(first.h, second.h)
    is_aligned = abs(measure_offset(first, second)[1]) < tolerance and abs(first.h - second.h) < 2 * tolerance
    return is_aligned and measure_horizontal_gap(first, second) < -tolerance / 2


def merge_overlapping_boxes(boxes: Sequence[RotatedBox]) -> list[RotatedBox]:
    """Join the overlapping parts of a line, which would otherwise both contain the letters in the overlap."""
    merged: list[RotatedBox] = []
    for box in boxes:
        parts = [other for other in merged if are_overlapping_line_parts(box, other)]
        merged = [other for other in merged if other not in parts]
        merged.append(enclose_boxes([box, *parts]))
    return merged
