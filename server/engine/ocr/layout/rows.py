"""Joins the pieces of a printed row: the parts of a split line, a dish and its price, a label and its value."""

import re
from collections.abc import Sequence
from itertools import pairwise

from engine.ocr.geometry import enclose_boxes, measure_horizontal_gap
from engine.ocr.layout.lines import (
    Direction,
    TextLine,
    chain_neighbors,
    find_horizontal_neighbor,
    find_vertical_neighbor,
    measure_indent,
)

MAX_WORD_GAP_PER_LINE_HEIGHT = 1.5
MAX_UNIT_LETTER_COUNT = 4
MIN_WRAPPED_WIDTH_RATIO = 2.5
LIST_MARKER = re.compile(r"\(?(\d{1,3}|[a-z])[.)]|[-–—•·●■*]")
# Dots before a trailing price, or a long run of them at the end. An ellipsis in a sentence does not match.
DOT_LEADER = re.compile(r" ?(?:[.·…_] ?){2,}(?=\D{0,4}\d.{0,10}$)| ?(?:[.·…_] ?){5,}$")


def is_numeric(text: str) -> bool:
    """Match a price, a quantity or a time, with or without its unit."""
    letter_count = sum(map(str.isalpha, text))
    return letter_count == 0 or (letter_count <= MAX_UNIT_LETTER_COUNT and any(map(str.isdigit, text)))


def is_value(cell: TextLine, lines: Sequence[TextLine]) -> bool:
    """A number is a value unless it is the last line of a paragraph."""
    if not is_numeric(cell.text):
        return False
    above = find_vertical_neighbor(cell, lines, Direction.BACKWARD)
    if above is None or above.box.w < MIN_WRAPPED_WIDTH_RATIO * cell.box.w:
        return True
    return abs(measure_indent(cell, above)) > cell.box.h


def is_form_label(cell: TextLine, lines: Sequence[TextLine]) -> bool:
    colons = (":", "：")
    neighbors = (find_vertical_neighbor(cell, lines, direction) for direction in Direction)
    return cell.text.endswith(colons) and any(neighbor and neighbor.text.endswith(colons) for neighbor in neighbors)


def is_gutter(left: TextLine, right: TextLine, lines: Sequence[TextLine]) -> bool:
    """The gap between two lines separates columns when it continues in the row above or below."""
    for direction in Direction:
        left_neighbor = find_vertical_neighbor(left, lines, direction)
        right_neighbor = find_vertical_neighbor(right, lines, direction)
        if (
            left_neighbor
            and right_neighbor
            and measure_horizontal_gap(left_neighbor.box, right.box) > 0
            and measure_horizontal_gap(left.box, right_neighbor.box) > 0
        ):
            return True
    return False


def is_word_gap(left: TextLine, right: TextLine, lines: Sequence[TextLine]) -> bool:
    if measure_horizontal_gap(left.box, right.box) > MAX_WORD_GAP_PER_LINE_HEIGHT * min(left.box.h, right.box.h):
        return False
    return bool(LIST_MARKER.fullmatch(left.text)) or not is_gutter(left, right, lines)


def merge_lines(left: TextLine, right: TextLine, *, is_table_row: bool) -> TextLine:
    return TextLine(f"{left.text} {right.text}", enclose_boxes([left.box, right.box]), is_table_row)


def merge_cells(cells: Sequence[TextLine], lines: Sequence[TextLine]) -> list[TextLine]:
    """Merge the cells of one row, leaving one line for each column of the page."""
    # Two bare numbers are usually the prices under two columns of dishes.
    can_be_table_row = len(cells) > 2 or not all(is_numeric(cell.text) for cell in cells)
    merged = [cells[0]]
    for left, right in pairwise(cells):
        starts_list_item = right is not cells[-1] and LIST_MARKER.fullmatch(right.text)
        has_trailing_value = is_value(right, lines) and not starts_list_item
        has_leading_value = is_numeric(merged[-1].text) and is_value(left, lines)
        if is_word_gap(left, right, lines) and not has_trailing_value:
            merged[-1] = merge_lines(merged[-1], right, is_table_row=merged[-1].is_table_row)
        elif can_be_table_row and (has_trailing_value or has_leading_value or is_form_label(left, lines)):
            merged[-1] = merge_lines(merged[-1], right, is_table_row=True)
        else:
            merged.append(right)
    return merged


def remove_dot_leader(line: TextLine) -> TextLine:
    text, leader_count = DOT_LEADER.subn(" ", line.text)
    return TextLine(text.strip(), line.box, is_table_row=True) if leader_count else line


def merge_rows(lines: Sequence[TextLine]) -> list[TextLine]:
    """Rows without a letter or digit are ornaments, and are left out."""
    rows = [row for cells in chain_neighbors(lines, find_horizontal_neighbor) for row in merge_cells(cells, lines)]
    return [remove_dot_leader(row) for row in rows if any(map(str.isalnum, row.text))]
