import unicodedata

import pytest

from engine.detection import detect_language
from engine.interface import LanguageDetection
from engine.languages import LangCode


@pytest.mark.parametrize(
    ("text", "expected_language"),
    [
        ("Where is the station?", LangCode.EN),
        ("It's raining cats and dogs.", LangCode.EN),
        ("Ik kom morgen wat later.", LangCode.NL),
        ("Jutro przyjdę trochę później.", LangCode.PL),
        ("Я прийду завтра трохи пізніше.", LangCode.UK),
        ("车站在哪里？", LangCode.ZH),
        ("駅はどこですか？", LangCode.JA),
        ("Որտե՞ղ է կայարանը։", LangCode.HY),
        (unicodedata.normalize("NFD", "Nhà ga ở đâu vậy?"), LangCode.VI),
        ("请看https://example.org/the-weather-report-for-this-weekend", LangCode.ZH),
    ],
)
def test_accepts_everyday_sentence(text, expected_language):
    assert detect_language(text).accepted_language == expected_language


def test_offers_candidates_for_ambiguous_word():
    detection = detect_language("Hotel")

    assert detection.accepted_language is None
    assert len(detection.candidates) == 3


@pytest.mark.parametrize("text", ["", "18:15", "👍"])
def test_text_without_letters_has_no_candidates(text):
    assert detect_language(text) == LanguageDetection(candidates=(), confidence=0.0)


@pytest.mark.parametrize(("confidence", "expected_language"), [(0.59, None), (0.6, LangCode.NL)])
def test_accepts_language_from_confidence_threshold(confidence, expected_language):
    assert LanguageDetection((LangCode.NL,), confidence).accepted_language == expected_language
