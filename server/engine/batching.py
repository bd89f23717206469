"""Bounds the size of a prompt. Sizes are UTF-8 bytes, which approximate tokens in every script."""

import re
from collections.abc import Iterable, Iterator

from engine.links import LINK_PATTERN

MAX_SEGMENT_BYTES = 750
MAX_BATCH_BYTES = 1200
MAX_BATCH_SEGMENTS = 8
# In order of preference: a line, sentence, clause or word boundary.
BOUNDARY_PATTERNS = [
    re.compile(r"\n\s*"),
    re.compile(r"[.!?\u0589]\s+|[\u3002\uff01\uff1f]\s*"),
    re.compile(r"[,;]\s+|[\u3001\uff0c]\s*"),
    re.compile(r"\s+"),
]


def count_bytes(text: str) -> int:
    return len(text.encode())


def split_into_segments(text: str) -> list[str]:
    """Split `text` into parts of at most MAX_SEGMENT_BYTES whose concatenation equals it.

    A longer link stays whole, as a segment of its own that needs no translation.
    """
    segments = []
    while count_bytes(text) > MAX_SEGMENT_BYTES:
        end_index = find_last_boundary(text.encode()[:MAX_SEGMENT_BYTES].decode(errors="ignore"))
        if leading_link := LINK_PATTERN.match(text):
            end_index = max(end_index, leading_link.end())
        segments.append(text[:end_index])
        text = text[end_index:]
    return [*segments, text]


def find_last_boundary(text: str) -> int:
    for pattern in BOUNDARY_PATTERNS:
        if boundaries := list(pattern.finditer(text)):
            return boundaries[-1].end()
    return len(text)


def group_into_batches(segments: Iterable[str]) -> Iterator[list[str]]:
    batch: list[str] = []
    for segment in segments:
        batch_bytes = count_bytes("".join(batch) + segment)
        if len(batch) == MAX_BATCH_SEGMENTS or batch_bytes > MAX_BATCH_BYTES:
            yield batch
            batch = []
        batch.append(segment)
    if batch:
        yield batch
