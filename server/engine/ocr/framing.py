from collections.abc import Sequence

from engine.ocr.geometry import get_corners
from engine.ocr.results import ImageEdge, RotatedBox

CLOCKWISE_EDGES = (ImageEdge.TOP, ImageEdge.RIGHT, ImageEdge.BOTTOM, ImageEdge.LEFT)
SIDE_MARGIN_PIXELS = 2
# The top or bottom edge can fall between two lines, so a box need not touch it.
VERTICAL_MARGIN_PER_IMAGE_HEIGHT = 0.005


def find_cut_off_edges(
    boxes: Sequence[RotatedBox], upright_size: tuple[int, int], rotation_degrees: int
) -> tuple[ImageEdge, ...]:
    """Return the edges that text reaches, named as in the photo before its rotation by `rotation_degrees`."""
    width, height = upright_size
    vertical_margin = VERTICAL_MARGIN_PER_IMAGE_HEIGHT * height
    corners = [corner for box in boxes for corner in get_corners(box)]
    is_reached = (
        any(y <= vertical_margin for _, y in corners),
        any(x >= width - SIDE_MARGIN_PIXELS for x, _ in corners),
        any(y >= height - vertical_margin for _, y in corners),
        any(x <= SIDE_MARGIN_PIXELS for x, _ in corners),
    )
    return tuple(edge for index, edge in enumerate(CLOCKWISE_EDGES) if is_reached[(index + rotation_degrees // 90) % 4])
