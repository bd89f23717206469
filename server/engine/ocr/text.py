"""Rules about printed text that do not depend on its position."""

import re
import unicodedata
from collections.abc import Sequence
from functools import reduce

THAI_LETTERS = "\u0e01-\u0e4e"
CHINESE_JAPANESE_LETTERS = "\u3040-\u30ff\u3400-\u9fff"
KOREAN_LETTERS = "\uac00-\ud7a3"
CYRILLIC_LETTERS = "\u0400-\u04ff"
ARMENIAN_LETTERS = "\u0531-\u0587"
FULL_WIDTH_PUNCTUATION = "\u3000-\u303f\uff00-\uffef"

WORD = re.compile(r"[^\W\d]+")
NON_LATIN_LETTER = re.compile(
    f"[{THAI_LETTERS}{CHINESE_JAPANESE_LETTERS}{KOREAN_LETTERS}{CYRILLIC_LETTERS}{ARMENIAN_LETTERS}]"
)
VIETNAMESE_LETTER = re.compile("[đĐơƠưƯ\u1ea0-\u1ef9]")
UNSPACED_CHARACTER = re.compile(f"[{THAI_LETTERS}{CHINESE_JAPANESE_LETTERS}{FULL_WIDTH_PUNCTUATION}]")
# Text whose letters all have a lookalike in the other of the Latin and Cyrillic alphabets.
HOMOGLYPH_TEXT = re.compile(r"([\W\d]*[ABCEHKMNOPTXYacekmnopxyАВСЕНКМОРТХУасекморху]){2,}[\W\d]*")
HYPHENATED_END = re.compile(r"[^\W\d][-\u00ad\u058a\u2010]$")


def normalize_text(text: str) -> str:
    """Collapse white space, and compose the Thai vowel that Tesseract returns as two characters."""
    return " ".join(text.split()).replace("\u0e4d\u0e32", "\N{THAI CHARACTER SARA AM}")


def measure_text(text: str) -> float:
    """Estimate the printed width of `text` in ems."""
    spacing_characters = (character for character in text if unicodedata.category(character) != "Mn")
    return sum(1 if unicodedata.east_asian_width(character) in ("W", "F") else 0.5 for character in spacing_characters)


def is_latin(text: str) -> bool:
    return not NON_LATIN_LETTER.search(text)


def append_wrapped_line(text: str, line: str) -> str:
    if HYPHENATED_END.search(text):
        is_split_word = line[0].isalpha() and line[0].islower() == text[-2].islower()
        return text[:-1] + line if is_split_word else text + line
    if UNSPACED_CHARACTER.match(text[-1]) and UNSPACED_CHARACTER.match(line[0]):
        return text + line
    return f"{text} {line}"


def join_wrapped_lines(lines: Sequence[str]) -> str:
    return reduce(append_wrapped_line, lines)
