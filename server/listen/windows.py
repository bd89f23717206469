"""Divides a transcript into summary windows by recording position, never by the wall clock."""

from collections.abc import Sequence
from typing import NamedTuple

from engine.interface import MAX_SUMMARY_WINDOW_LENGTH

LAST_MINUTE_MS = 60_000
# Chunks do not end on the minute, so the backlog of a punctual refresh can exceed one minute.
MAX_LAST_WINDOW_MS = 80_000


class TranscriptLine(NamedTuple):
    number: int
    offset_ms: int
    text: str


def select_next_window(backlog: Sequence[TranscriptLine]) -> list[TranscriptLine]:
    """Return the oldest lines that fit one prompt, leaving the last minute for a window of its own."""
    newest_offset_ms = backlog[-1].offset_ms
    is_catching_up = newest_offset_ms - backlog[0].offset_ms > MAX_LAST_WINDOW_MS
    window = [backlog[0]]
    for line in backlog[1:]:
        is_in_last_minute = newest_offset_ms - line.offset_ms < LAST_MINUTE_MS
        if (is_catching_up and is_in_last_minute) or len(join_lines([*window, line])) > MAX_SUMMARY_WINDOW_LENGTH:
            break
        window.append(line)
    return window


def join_lines(lines: Sequence[TranscriptLine]) -> str:
    return "\n".join(line.text for line in lines)
