"""Real text recognition. Needs Tesseract with the packs that docs/engine.md lists."""

import math
import socket

import pytest
from PIL import Image, ImageColor
from rapidfuzz.distance import Levenshtein

from dev.french_menu import MENU_BACKGROUND_COLOR, MENU_IMAGE_PATH, build_menu_blocks
from engine.interface import MIN_DETECTION_CONFIDENCE
from engine.languages import LangCode
from engine.ocr import rapid, tesseract
from engine.ocr.geometry import get_corners
from engine.ocr.pipeline import run_ocr
from engine.ocr.results import ImageEdge, OcrResult
from integration_tests.ocr_samples import SENTENCES, load_sample_image

pytestmark = pytest.mark.integration

MENU_IMAGE = Image.open(MENU_IMAGE_PATH).convert("RGB")
MENU_BLOCKS = build_menu_blocks(*MENU_IMAGE.size)
CORNER_TOLERANCE_PIXELS = 20
MAX_WRONG_CHARACTER_COUNT = 1


def get_texts(blocks):
    return [block.text.replace("’", "'") for block in blocks]


def stack_images(images):
    page = Image.new("RGB", (max(image.width for image in images), sum(image.height for image in images)), "white")
    for index, image in enumerate(images):
        page.paste(image, (0, index * image.height))
    return page


@pytest.fixture(scope="module")
def menu_result():
    return run_ocr(MENU_IMAGE, None)


def test_reads_each_menu_row_with_its_price_in_order(menu_result):
    assert get_texts(menu_result.blocks) == get_texts(MENU_BLOCKS)


def test_puts_a_box_on_each_menu_line(menu_result):
    for actual, expected in zip(menu_result.blocks, MENU_BLOCKS, strict=True):
        assert max(map(math.dist, get_corners(actual.box), get_corners(expected.box))) < CORNER_TOLERANCE_PIXELS


def test_reports_the_color_around_the_text(menu_result):
    color = ImageColor.getrgb(menu_result.blocks[0].background_color)

    assert color == pytest.approx(ImageColor.getrgb(MENU_BACKGROUND_COLOR), abs=3)


def test_reports_no_problem_with_a_good_photo(menu_result):
    assert (menu_result.rotation_degrees, menu_result.is_dark, menu_result.cut_off_edges) == (0, False, ())


@pytest.mark.parametrize("degrees", [90, 180, 270])
def test_rotated_menu_gives_the_same_blocks(menu_result, degrees):
    result = run_ocr(MENU_IMAGE.rotate(degrees, expand=True), None)

    assert (result.rotation_degrees, result.blocks) == (degrees, menu_result.blocks)


@pytest.mark.parametrize("language", LangCode.values)
def test_reads_a_sentence_without_being_given_its_language(language):
    result = run_ocr(load_sample_image(language), None)

    [text] = get_texts(result.blocks)
    assert Levenshtein.distance(text, SENTENCES[language]) <= MAX_WRONG_CHARACTER_COUNT
    assert result.language == language


@pytest.mark.parametrize(("language", "degrees"), [("ru", 90), ("th", 180), ("hy", 180), ("ko", 270)])
def test_rotated_sentence_in_a_tesseract_script_gives_the_same_blocks(language, degrees):
    image = load_sample_image(language)

    result = run_ocr(image.rotate(degrees, expand=True), None)

    assert (result.rotation_degrees, result.blocks) == (degrees, run_ocr(image, None).blocks)


@pytest.mark.parametrize(
    "languages", [["th", "en"], ["en", "en", "en", "vi"], ["en", "de", "nl", "it", "ko"]], ids="-".join
)
def test_reads_both_scripts_of_a_multilingual_sign(languages):
    result = run_ocr(stack_images([load_sample_image(language) for language in languages]), None)

    assert get_texts(result.blocks) == [SENTENCES[language] for language in languages]


def test_language_is_uncertain_when_the_letters_are_both_latin_and_cyrillic():
    result = run_ocr(load_sample_image("ru-homoglyphs"), None)

    assert result.language_confidence < MIN_DETECTION_CONFIDENCE


def test_given_language_decides_the_alphabet():
    result = run_ocr(load_sample_image("ru-homoglyphs"), LangCode.RU)

    assert get_texts(result.blocks) == ["РЕСТОРАН"]


@pytest.mark.parametrize("language", ["bg", "fr"])
def test_works_with_only_one_tesseract_pack(monkeypatch, language):
    monkeypatch.setattr(tesseract, "PACKS", {LangCode.BG: "bul"})
    monkeypatch.setattr(tesseract, "list_installed_languages", lambda: {LangCode.BG})

    result = run_ocr(load_sample_image(language), None)

    assert get_texts(result.blocks) == [SENTENCES[language]]


def test_reads_and_reports_a_dark_photo():
    result = run_ocr(load_sample_image("en").point(lambda level: level // 8), None)

    assert (result.is_dark, get_texts(result.blocks)) == (True, [SENTENCES["en"]])


@pytest.mark.parametrize(("degrees", "expected_edge"), [(0, ImageEdge.LEFT), (90, ImageEdge.BOTTOM)])
def test_reports_the_cut_off_edge_as_the_phone_was_held(degrees, expected_edge):
    image = MENU_IMAGE.crop((200, 0, *MENU_IMAGE.size)).rotate(degrees, expand=True)

    assert run_ocr(image, None).cut_off_edges == (expected_edge,)


def test_photo_without_text_gives_no_blocks():
    table_surface = MENU_IMAGE.crop((0, 0, MENU_IMAGE.width, 160))

    assert run_ocr(table_surface, None).blocks == ()


@pytest.mark.parametrize("size", [(1, 1), (2000, 1), (1, 2000)])
def test_accepts_a_degenerate_image_size(size):
    assert run_ocr(Image.new("RGB", size, "white"), None) == OcrResult()


def test_loads_its_models_without_network_access(monkeypatch):
    monkeypatch.setattr(socket, "getaddrinfo", lambda host, *_: pytest.fail(f"DNS lookup for host={host}"))
    rapid.load_detector.cache_clear()
    rapid.load_recognizer.cache_clear()

    result = run_ocr(load_sample_image("en"), None)

    assert get_texts(result.blocks) == [SENTENCES["en"]]
