from engine.interface import MAX_SUMMARY_WINDOW_LENGTH
from listen.windows import TranscriptLine, select_next_window


def build_backlog(duration_seconds, text="Orders are up."):
    offsets_ms = range(0, duration_seconds * 1000, 10_000)
    return [TranscriptLine(number, offset_ms, text) for number, offset_ms in enumerate(offsets_ms)]


def test_slightly_over_one_minute_is_one_window():
    backlog = build_backlog(duration_seconds=80)

    assert select_next_window(backlog) == backlog


def test_longer_backlog_leaves_last_minute_for_its_own_window():
    backlog = build_backlog(duration_seconds=300)

    assert select_next_window(backlog) == backlog[:-6]


def test_window_fits_prompt_limit():
    backlog = build_backlog(duration_seconds=300, text="a" * (MAX_SUMMARY_WINDOW_LENGTH // 4))

    assert select_next_window(backlog) == backlog[:3]


def test_oversized_line_still_makes_progress():
    backlog = build_backlog(duration_seconds=20, text="a" * (MAX_SUMMARY_WINDOW_LENGTH + 1))

    assert select_next_window(backlog) == backlog[:1]
