from engine.languages import LangCode
from engine.ocr.mixed_lines import select_pack_prediction, select_prediction
from engine.ocr.prediction import Prediction


def test_latin_name_in_a_russian_line_is_kept():
    with_english = Prediction("агентство Reuters", 0.95)

    assert select_pack_prediction(with_english, Prediction("агентство Вещег$", 0.7)) == with_english


def test_korean_word_is_not_replaced_by_latin_letters():
    without_english = Prediction("오전에 문을 닫습니다", 0.94)

    assert select_pack_prediction(Prediction("오전에 SS 닫습니다", 0.95), without_english) == without_english


def test_price_keeps_a_unit_that_rapidocr_omits():
    assert select_prediction(Prediction("1800원", 0.7), Prediction("1800", 1.0), LangCode.KO).text == "1800원"


def test_uncertain_word_stays_in_the_script_of_the_page():
    assert select_prediction(Prediction("24 грн", 0.7), Prediction("24 rpH", 0.8), LangCode.UK).text == "24 грн"


def test_chinese_line_on_a_korean_page_comes_from_rapidocr():
    assert select_prediction(Prediction("브 디", 0.3), Prediction("出口", 1.0), LangCode.KO).text == "出口"
