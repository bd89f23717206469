"""Joins wrapped lines into paragraphs, and keeps headings, list items and table rows apart."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from itertools import pairwise
from statistics import median_low

from engine.ocr.geometry import enclose_boxes, measure_offset
from engine.ocr.layout.lines import TextLine, chain_neighbors, find_vertical_neighbor, measure_indent
from engine.ocr.layout.rows import LIST_MARKER
from engine.ocr.results import RotatedBox
from engine.ocr.text import UNSPACED_CHARACTER, is_latin, join_wrapped_lines, measure_text

BreakRule = Callable[[TextLine, TextLine, Sequence[TextLine]], bool]

CONTEXT_LINE_COUNT = 4
MAX_FONT_SIZE_RATIO = 1.2
MAX_PITCH_RATIO = 1.25
RAGGED_MARGIN_RATIO = 0.2
MAX_SIGN_LINE_COUNT = 4
UNSPACED_WORD_EMS = 2
# A longer line is running text whatever follows it; a shorter one can be an item of a list.
MAX_LIST_ITEM_EMS = 24
MAX_UNSPACED_LIST_ITEM_EMS = 16
TRAILING_NUMBER = re.compile(r"\d ?[^\s.]{0,3}$")
DIGIT = re.compile(r"\d")
SENTENCE_END = re.compile(r"[.!?:։。！？：][\"'”»)」]?$")
SENTENCE_PUNCTUATION = re.compile(r"[.!?։]$|[。，、！？]")


@dataclass(frozen=True)
class Paragraph:
    text: str
    box: RotatedBox
    line_count: int


def measure_em(line: TextLine) -> float:
    return line.box.w / measure_text(line.text)


def measure_pitch(upper: TextLine, lower: TextLine) -> float:
    return measure_offset(upper.box, lower.box)[1]


def has_different_font_size(upper: TextLine, lower: TextLine) -> bool:
    """Height and character width must agree, because each also varies with the letters of a line."""
    ratios = (upper.box.h / lower.box.h, measure_em(upper) / measure_em(lower))
    return min(ratios) > MAX_FONT_SIZE_RATIO or max(ratios) < 1 / MAX_FONT_SIZE_RATIO


def has_paragraph_spacing(upper: TextLine, lower: TextLine, context: Sequence[TextLine]) -> bool:
    usual_pitch = median_low(measure_pitch(*pair) for pair in pairwise(context))
    return measure_pitch(upper, lower) > MAX_PITCH_RATIO * usual_pitch


def has_room_for_next_word(upper: TextLine, lower: TextLine, context: Sequence[TextLine]) -> bool:
    free_width = max(measure_offset(upper.box, line.box)[0] + (line.box.w - upper.box.w) / 2 for line in context)
    word_ems = UNSPACED_WORD_EMS if UNSPACED_CHARACTER.match(lower.text) else measure_text(lower.text.split()[0])
    tolerance = 0 if SENTENCE_END.search(upper.text) else RAGGED_MARGIN_RATIO * upper.box.w
    return free_width > (word_ems + 1) * measure_em(upper) + tolerance


def are_table_rows(upper: TextLine, lower: TextLine) -> bool:
    start_with_numbers = upper.text[0].isdigit() and lower.text[0].isdigit()
    end_with_numbers = all(TRAILING_NUMBER.search(line.text) for line in (upper, lower)) and not lower.text[0].islower()
    return upper.is_table_row or lower.is_table_row or start_with_numbers or end_with_numbers


def starts_with_list_marker(line: TextLine) -> bool:
    return bool(LIST_MARKER.fullmatch(line.text.split()[0]))


def starts_paragraph(upper: TextLine, lower: TextLine, context: Sequence[TextLine]) -> bool:
    """Match an indented first line or a list item. A single dash or number can also fall inside a sentence."""
    if SENTENCE_END.search(upper.text):
        is_indented = measure_indent(lower, upper) > measure_em(upper) and not starts_with_list_marker(upper)
        return is_indented or starts_with_list_marker(lower)
    return starts_with_list_marker(lower) and sum(map(starts_with_list_marker, context)) > 1


def has_sentences(lines: Sequence[TextLine]) -> bool:
    """A sign in capitals has neither lowercase letters nor punctuation, but is usually one sentence."""
    is_uppercase = all(line.text.isupper() and not DIGIT.search(line.text) for line in lines)
    if is_uppercase and len(lines) <= MAX_SIGN_LINE_COUNT:
        return True
    return any(line.text[0].islower() or SENTENCE_PUNCTUATION.search(line.text) for line in lines)


def is_running_text(upper: TextLine, lower: TextLine, context: Sequence[TextLine]) -> bool:
    has_same_script = is_latin(upper.text) == is_latin(lower.text)
    if upper.text.endswith((",", "-")) or (has_same_script and lower.text[0].islower()):
        return True
    if has_different_font_size(upper, lower):
        return False
    max_item_ems = MAX_UNSPACED_LIST_ITEM_EMS if UNSPACED_CHARACTER.match(lower.text) else MAX_LIST_ITEM_EMS
    if measure_text(upper.text) > max_item_ems:
        return True
    return has_sentences(context) and has_same_script and upper.text.isupper() == lower.text.isupper()


def is_section_break(upper: TextLine, lower: TextLine, context: Sequence[TextLine]) -> bool:
    return are_table_rows(upper, lower) or has_paragraph_spacing(upper, lower, context)


def is_paragraph_break(upper: TextLine, lower: TextLine, context: Sequence[TextLine]) -> bool:
    return (
        starts_paragraph(upper, lower, context)
        or has_room_for_next_word(upper, lower, context)
        or not is_running_text(upper, lower, context)
    )


def split_lines(lines: Sequence[TextLine], is_break: BreakRule) -> list[list[TextLine]]:
    groups = [[lines[0]]]
    for index, (upper, lower) in enumerate(pairwise(lines), start=1):
        context = lines[max(index - CONTEXT_LINE_COUNT, 0) : index + CONTEXT_LINE_COUNT]
        if is_break(upper, lower, context):
            groups.append([])
        groups[-1].append(lower)
    return groups


def build_paragraph(lines: Sequence[TextLine]) -> Paragraph:
    text = join_wrapped_lines([line.text for line in lines])
    return Paragraph(text, enclose_boxes([line.box for line in lines]), len(lines))


def group_paragraphs(lines: Sequence[TextLine]) -> list[Paragraph]:
    columns = chain_neighbors(lines, find_vertical_neighbor)
    sections = [section for column in columns for section in split_lines(column, is_section_break)]
    return [build_paragraph(group) for section in sections for group in split_lines(section, is_paragraph_break)]
