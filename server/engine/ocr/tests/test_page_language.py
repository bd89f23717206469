import pytest

from engine.languages import LangCode
from engine.ocr.page_language import detect_page_language


@pytest.mark.parametrize(("local_text", "language"), [("ポイ捨て禁止", LangCode.JA), ("Cấm đổ rác ở đây", LangCode.VI)])
def test_bilingual_sign_takes_the_local_language(local_text, language):
    detection = detect_page_language([local_text, "Please do not drop litter in this park"])

    assert detection.accepted_language == language


def test_one_foreign_word_does_not_change_the_language():
    detection = detect_page_language(["寿司", "Our chef prepares fresh fish every evening from six until ten."])

    assert detection.accepted_language == LangCode.EN


def test_homoglyph_text_offers_russian():
    assert LangCode.RU in detect_page_language(["PECTOPAH"]).candidates


@pytest.mark.parametrize(
    ("text", "language"),
    [("APOTHEKE", LangCode.DE), ("Apotheke", LangCode.DE), ("SALIDA", LangCode.ES), ("無料駐車場", LangCode.JA)],
)
def test_ambiguous_short_sign_only_offers_its_language(text, language):
    detection = detect_page_language([text])

    assert detection.accepted_language is None
    assert language in detection.candidates


@pytest.mark.parametrize(
    ("text", "language"),
    [("AUSGANG", LangCode.DE), ("NO SMOKING", LangCode.EN), ("출구", LangCode.KO), ("停车场", LangCode.ZH)],
)
def test_distinctive_short_sign_is_accepted(text, language):
    assert detect_page_language([text]).accepted_language == language


def test_numbers_have_no_language():
    assert detect_page_language(["12:30", "4,50"]).candidates == ()
