from collections.abc import Callable, Sequence
from dataclasses import dataclass
from enum import IntEnum

from engine.ocr.geometry import measure_horizontal_gap, measure_offset
from engine.ocr.results import RotatedBox

# Both are distances between the centers of two lines, in line heights.
MAX_SAME_ROW_OFFSET = 0.6
MAX_LINE_PITCH = 2.2


@dataclass(frozen=True)
class TextLine:
    text: str
    box: RotatedBox
    is_table_row: bool = False


class Direction(IntEnum):
    """The reading direction along an axis: rightwards or downwards is forward."""

    FORWARD = 1
    BACKWARD = -1


NeighborFinder = Callable[[TextLine, Sequence[TextLine], Direction], TextLine | None]


def find_horizontal_neighbor(line: TextLine, lines: Sequence[TextLine], direction: Direction) -> TextLine | None:
    distances = {}
    for other in lines:
        offset_x, offset_y = measure_offset(line.box, other.box)
        is_beside = direction * offset_x > max(line.box.w, other.box.w) / 2
        if is_beside and abs(offset_y) < MAX_SAME_ROW_OFFSET * min(line.box.h, other.box.h):
            distances[other] = abs(offset_x)
    return min(distances, key=distances.__getitem__, default=None)


def find_vertical_neighbor(line: TextLine, lines: Sequence[TextLine], direction: Direction) -> TextLine | None:
    distances = {}
    for other in lines:
        pitch = direction * measure_offset(line.box, other.box)[1]
        max_pitch = MAX_LINE_PITCH * (line.box.h + other.box.h) / 2
        if 0 < pitch < max_pitch and measure_horizontal_gap(line.box, other.box) < 0:
            distances[other] = pitch
    return min(distances, key=distances.__getitem__, default=None)


def measure_indent(line: TextLine, reference: TextLine) -> float:
    """Return how far `line` starts to the right of `reference`."""
    return measure_offset(reference.box, line.box)[0] + (reference.box.w - line.box.w) / 2


def chain_neighbors(lines: Sequence[TextLine], find_neighbor: NeighborFinder) -> list[list[TextLine]]:
    """Partition `lines` into sequences in which consecutive lines are each other's nearest neighbor."""
    successors = {}
    for line in lines:
        neighbor = find_neighbor(line, lines, Direction.FORWARD)
        if neighbor and find_neighbor(neighbor, lines, Direction.BACKWARD) is line:
            successors[line] = neighbor
    chains = [[line] for line in lines if line not in successors.values()]
    for chain in chains:
        while chain[-1] in successors:
            chain.append(successors[chain[-1]])
    return chains
