from dataclasses import astuple

import pytest

from engine.ocr.layout.page import analyze_layout
from engine.ocr.tests.builders import build_column, build_line, read_page

FIRST_LINES = (
    "We are writing to tell you that the collection moves to",
    "Thursday in all streets that lie north of the old canal.",
)
SECOND_LINES = ("Please put your bins out before seven in the morning", "and take them in again by night.")
PARAGRAPHS = [" ".join(FIRST_LINES), " ".join(SECOND_LINES)]


def test_wrapped_lines_form_one_paragraph():
    [paragraph] = analyze_layout(build_column(*FIRST_LINES))

    assert (paragraph.text, paragraph.line_count) == (PARAGRAPHS[0], 2)


def test_paragraph_box_covers_its_lines():
    upper, lower = build_column(*SECOND_LINES)

    [paragraph] = analyze_layout([upper, lower])

    assert astuple(paragraph.box) == pytest.approx((0, 0, upper.box.w, lower.box.y + lower.box.h, 0))


def test_extra_spacing_starts_a_paragraph():
    assert read_page(build_column(*FIRST_LINES) + build_column(*SECOND_LINES, first_row=2.5)) == PARAGRAPHS


def test_indent_starts_a_paragraph():
    second_paragraph = [build_line(SECOND_LINES[0], row=2, left_ems=2), build_line(SECOND_LINES[1], row=3)]

    assert read_page(build_column(*FIRST_LINES) + second_paragraph) == PARAGRAPHS


def test_short_line_ends_a_paragraph():
    assert read_page(build_column("Dear Mrs Brown,", *FIRST_LINES)) == ["Dear Mrs Brown,", PARAGRAPHS[0]]


def test_full_width_heading_stays_separate():
    heading = build_line("Changes to the waste collection", row=-1.4, scale=1.8)

    assert read_page([heading, *build_column(*FIRST_LINES)]) == [heading.text, PARAGRAPHS[0]]


@pytest.mark.parametrize(
    "texts",
    [
        ["Mrs Anna Brown", "48 Park Road", "Bristol BS7 8PL"],
        ["Filets de sole", "Poulet rôti", "Haricots verts"],
        ["4 ons linzen", "3 liter water", "2 kopjes melk"],
        ["- rinse the bottles", "- flatten the boxes"],
        ["ห้ามสูบบุหรี่ในอาคาร", "no smoking"],
        ["不可漂白", "悬挂晾干"],
    ],
    ids=["address", "dishes", "ingredients", "bullets", "bilingual", "chinese"],
)
def test_list_items_stay_separate(texts):
    assert read_page(build_column(*texts)) == texts


def test_sign_in_capitals_is_one_sentence():
    assert read_page(build_column("DO NOT FEED", "THE ANIMALS")) == ["DO NOT FEED THE ANIMALS"]


def test_narrow_column_continues_before_a_capitalized_noun():
    lines = build_column("Bitte schließen Sie die", "Haustür am Abend.")

    assert read_page(lines) == ["Bitte schließen Sie die Haustür am Abend."]


def test_description_stays_separate_from_its_menu_row():
    lines = [*build_column("Margherita", "pomodoro e mozzarella"), build_line("7 €", left_ems=12)]

    assert read_page(lines) == ["Margherita 7 €", "pomodoro e mozzarella"]
