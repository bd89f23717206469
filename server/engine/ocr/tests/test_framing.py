import pytest

from engine.ocr.framing import find_cut_off_edges
from engine.ocr.results import ImageEdge, RotatedBox

IMAGE_SIZE = (1000, 2000)
LEFT_BOX = RotatedBox(0, 500, 300, 40, 0)


@pytest.mark.parametrize(
    ("box", "expected_edges"),
    [
        (RotatedBox(20, 500, 960, 40, 0), ()),
        (RotatedBox(100, 4, 300, 40, 0), (ImageEdge.TOP,)),
        (RotatedBox(100, 1960, 300, 40, 0), (ImageEdge.BOTTOM,)),
        (RotatedBox(0, 500, 1000, 40, 0), (ImageEdge.RIGHT, ImageEdge.LEFT)),
    ],
)
def test_reports_the_edges_that_a_box_reaches(box, expected_edges):
    assert find_cut_off_edges([box], IMAGE_SIZE, 0) == expected_edges


@pytest.mark.parametrize(
    ("rotation_degrees", "expected_edge"), [(90, ImageEdge.BOTTOM), (180, ImageEdge.RIGHT), (270, ImageEdge.TOP)]
)
def test_names_the_edge_as_in_the_unrotated_photo(rotation_degrees, expected_edge):
    assert find_cut_off_edges([LEFT_BOX], IMAGE_SIZE, rotation_degrees) == (expected_edge,)
