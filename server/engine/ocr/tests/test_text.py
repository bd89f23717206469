import pytest

from engine.ocr.text import join_wrapped_lines, normalize_text


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        (["kokend wa-", "ter"], "kokend water"),
        (["EIN-", "GANG"], "EINGANG"),
        (["Baden-", "Württemberg"], "Baden-Württemberg"),
        (["COVID-", "19"], "COVID-19"),
        (["Monday -", "closed"], "Monday - closed"),
    ],
)
def test_removes_only_a_hyphen_that_splits_a_word(lines, expected):
    assert join_wrapped_lines(lines) == expected


@pytest.mark.parametrize("lines", [["分开洗涤，", "不宜浸泡"], ["図書館は", "お休みです"], ["ห้องสมุด", "ปิด"]])
def test_adds_no_space_in_chinese_japanese_and_thai(lines):
    assert join_wrapped_lines(lines) == "".join(lines)


def test_adds_a_space_in_korean():
    assert join_wrapped_lines(["문을", "닫습니다"]) == "문을 닫습니다"


def test_composes_thai_sara_am():
    assert normalize_text("ท\u0e4d\u0e32") == "ท\u0e33"
