from dataclasses import replace

import pytest

from engine.ocr.tests.builders import build_column, build_line, read_page, rotate_lines


@pytest.mark.parametrize("price", ["9 €", "$12.50", "7", "65 руб.", "80 บาท", "1800원", "64.000đ", "9:00-17:30"])
def test_row_keeps_its_value(price):
    lines = build_column("Onion soup", "Apple tart") + build_column(price, price, left_ems=25)

    assert read_page(lines) == [f"Onion soup {price}", f"Apple tart {price}"]


def test_tilted_row_keeps_a_price_whose_box_is_level():
    dish, price = rotate_lines([build_line("Moules marinières"), build_line("9 €", left_ems=25)], 8)
    level_price = replace(price, box=replace(price.box, angle=0))

    assert read_page([dish, level_price]) == ["Moules marinières 9 €"]


def test_receipt_row_keeps_quantity_and_total():
    lines = [build_line("2"), build_line("Emmentaler", left_ems=4), build_line("5,18 A", left_ems=20)]

    assert read_page(lines) == ["2 Emmentaler 5,18 A"]


def test_price_under_a_dish_stays_in_its_column():
    lines = build_column("Soup", "9,00 €") + build_column("Tart", "8,00 €", left_ems=20)

    assert read_page(lines) == ["Soup", "9,00 €", "Tart", "8,00 €"]


def test_dot_leaders_are_removed():
    lines = build_column("Salade niçoise ........ 12 €", "Thé . . . . . . . . . . . 3 €")

    assert read_page(lines) == ["Salade niçoise 12 €", "Thé 3 €"]


def test_ellipsis_in_a_sentence_is_not_a_dot_leader():
    lines = build_column("He said.... if you talk to", "a man, he will listen.")

    assert read_page(lines) == ["He said.... if you talk to a man, he will listen."]


def test_form_label_keeps_its_value():
    lines = build_column("Name:", "Subject:") + build_column("Anna Brown", "Waste collection", left_ems=10)

    assert read_page(lines) == ["Name: Anna Brown", "Subject: Waste collection"]


def test_list_marker_joins_its_item():
    lines = build_column("1.", "2.") + build_column("Rinse the bottles", "Flatten the boxes", left_ems=2)

    assert read_page(lines) == ["1. Rinse the bottles", "2. Flatten the boxes"]


def test_split_line_is_joined():
    lines = [build_line("feed the ducks", left_ems=7.5), build_line("Please do not")]

    assert read_page(lines) == ["Please do not feed the ducks"]


def test_number_that_ends_a_paragraph_is_not_a_price():
    left = build_column("The bridge was closed to cars", "and buses for several years.")
    right = build_column("It opened again in the spring of", "2018.", left_ems=18)

    assert read_page(left + right) == [
        "The bridge was closed to cars and buses for several years.",
        "It opened again in the spring of 2018.",
    ]


def test_ornament_is_omitted():
    assert read_page(build_column("Starters", "* * *", "Desserts")) == ["Starters", "Desserts"]
