from hypothesis import given, settings
from hypothesis import strategies as st

from engine.batching import (
    MAX_BATCH_BYTES,
    MAX_BATCH_SEGMENTS,
    MAX_SEGMENT_BYTES,
    count_bytes,
    group_into_batches,
    split_into_segments,
)

long_texts = st.builds(str.__mul__, st.text("aя车😅 .,。\n", max_size=40), st.integers(1, 100))
segment_lists = st.lists(st.builds("a".__mul__, st.integers(1, MAX_SEGMENT_BYTES)), max_size=40)
seeded = settings(derandomize=True, deadline=None, database=None)


@seeded
@given(long_texts)
def test_segments_concatenate_to_text(text):
    assert "".join(split_into_segments(text)) == text


@seeded
@given(long_texts)
def test_segments_are_bounded(text):
    assert max(map(count_bytes, split_into_segments(text))) <= MAX_SEGMENT_BYTES


def test_splits_unspaced_text_after_sentence():
    segments = split_into_segments("夜班从三月起推迟一小时，班车也会调整。" * 40)

    assert {segment[-1] for segment in segments} == {"。"}


@seeded
@given(segment_lists)
def test_batches_keep_every_segment_in_order(segments):
    assert [segment for batch in group_into_batches(segments) for segment in batch] == segments


@seeded
@given(segment_lists)
def test_batches_are_bounded(segments):
    for batch in group_into_batches(segments):
        assert 1 <= len(batch) <= MAX_BATCH_SEGMENTS
        assert count_bytes("".join(batch)) <= MAX_BATCH_BYTES
