from hypothesis import given, settings
from hypothesis import strategies as st

from engine.ocr.layout.lines import TextLine
from engine.ocr.results import RotatedBox
from engine.ocr.tests.builders import build_column, build_line, read_page, rotate_lines

TITLE = "News from the town hall and the harbour"
LEFT_COLUMN = build_column(
    "The market moves to the", "square in early May.", "", "Stalls cost the same as", "they did last year."
)
RIGHT_COLUMN = build_column(
    "The ferry now also runs", "on Sunday evenings.", "", "Tickets are sold on the", "pier and on board.", left_ems=12.5
)
COLUMN_PARAGRAPHS = [
    "The market moves to the square in early May.",
    "Stalls cost the same as they did last year.",
    "The ferry now also runs on Sunday evenings.",
    "Tickets are sold on the pier and on board.",
]


def test_columns_with_aligned_paragraphs_are_read_one_after_the_other():
    assert read_page(RIGHT_COLUMN + LEFT_COLUMN) == COLUMN_PARAGRAPHS


def test_footer_under_the_left_column_is_read_last():
    footer = build_line("Printed in Bristol", row=10)

    assert read_page([footer, *LEFT_COLUMN, *RIGHT_COLUMN]) == [*COLUMN_PARAGRAPHS, footer.text]


def test_two_column_menu_keeps_each_price_with_its_dish():
    starters = build_column("Onion soup", "Green salad") + build_column("9 €", "7 €", left_ems=12)
    desserts = build_column("Apple tart", "Lemon sorbet", left_ems=16) + build_column("8 €", "5 €", left_ems=28)

    assert read_page(starters + desserts) == ["Onion soup 9 €", "Green salad 7 €", "Apple tart 8 €", "Lemon sorbet 5 €"]


def test_sender_at_the_top_right_is_read_before_the_recipient():
    lines = [build_line("Mrs Anna Brown", row=3), build_line("City of Bristol", left_ems=25)]

    assert read_page(lines) == ["City of Bristol", "Mrs Anna Brown"]


def test_vertical_lines_are_read_from_right_to_left():
    right_line, left_line = rotate_lines(build_column("天ぷらそば", "きつねうどん"), 90)

    assert read_page([left_line, right_line]) == [right_line.text, left_line.text]


@settings(derandomize=True, max_examples=25, deadline=None)
@given(lines=st.permutations([build_line(TITLE, row=-1.5), *LEFT_COLUMN, *RIGHT_COLUMN]), degrees=st.integers(-40, 40))
def test_result_is_independent_of_tilt_and_detection_order(lines, degrees):
    assert read_page(rotate_lines(lines, degrees)) == [TITLE, *COLUMN_PARAGRAPHS]


BOXES = st.builds(
    RotatedBox,
    x=st.integers(0, 400),
    y=st.integers(0, 400),
    w=st.integers(4, 300),
    h=st.integers(4, 60),
    angle=st.integers(-135, 134),
)


@settings(derandomize=True, max_examples=50, deadline=None)
@given(boxes=st.lists(BOXES, max_size=20))
def test_every_line_is_read_exactly_once(boxes):
    lines = [TextLine(f"dessert{index}", box) for index, box in enumerate(boxes)]

    words = " ".join(read_page(lines)).split()

    assert sorted(words) == sorted(line.text for line in lines)
