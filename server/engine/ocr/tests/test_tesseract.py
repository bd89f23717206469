import pytest

from engine.errors import EngineUnavailableError
from engine.ocr.tesseract import parse_confidences, run_tesseract

TSV_HEADER = "page_num\tconf\ttext"


def test_confidence_is_weighted_by_word_length():
    tsv = f'{TSV_HEADER}\n1\t-1\t\n1\t90\tдом\n1\t50\t"'

    assert parse_confidences(tsv, page_count=1) == pytest.approx([0.8])


def test_page_without_words_has_zero_confidence():
    assert parse_confidences(f"{TSV_HEADER}\n2\t90\tдом", page_count=2) == pytest.approx([0, 0.9])


def test_missing_program_makes_the_engine_unavailable(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    with pytest.raises(EngineUnavailableError, match="tesseract"):
        run_tesseract("--list-langs")
