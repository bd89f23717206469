from engine.ocr.diacritics import copy_diacritics


def test_copies_missing_diacritics():
    assert copy_diacritics(source="aşağıdaki kapı", target="aşagidaki kapi") == "aşağıdaki kapı"


def test_copies_no_other_difference():
    assert copy_diacritics(source="Pierogl 28,00 zł", target="Pierogi 23,00 zl") == "Pierogi 23,00 zł"


def test_keeps_a_word_that_the_source_has_in_both_spellings():
    assert copy_diacritics(source="że ze mną", target="że ze mna") == "że ze mną"
