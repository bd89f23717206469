from dataclasses import replace
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from config.tests.concurrency import run_concurrently
from config.tests.responses import get_error
from engine.languages import LangCode
from engine.ocr.results import ImageEdge
from photos.models import PhotoScan
from photos.services import SCANS_PER_USER
from photos.tests.factories import PhotoScanFactory
from photos.tests.samples import MENU_LINES, MENU_OCR_RESULT, encode_image
from translation.models import Session
from translation.tests.factories import SessionFactory

UNCERTAIN_RESULT = replace(MENU_OCR_RESULT, language_confidence=0.59, candidate_languages=(LangCode.FR, LangCode.CA))


def get_translations(scan):
    return [block["translated"] for block in scan["blocks"]]


def build_single_block_result(text, **changes):
    return replace(MENU_OCR_RESULT, blocks=(replace(MENU_OCR_RESULT.blocks[0], text=text),), **changes)


def test_blocks_are_translated_in_reading_order(post_scan):
    scan = post_scan().json()

    assert (scan["status"], scan["sourceLang"]) == ("completed", "fr")
    assert get_translations(scan) == [f"[en] {line}" for line in MENU_LINES]


def test_block_keeps_its_idiom_note(post_scan, engine):
    engine.run_ocr.return_value = build_single_block_result("A piece of cake")

    assert post_scan().json()["blocks"][0]["idiomNote"]


def test_text_in_target_language_is_not_translated(post_scan):
    assert get_translations(post_scan(targetLang="fr").json()) == MENU_LINES


def test_text_without_words_needs_no_language(post_scan, engine):
    engine.run_ocr.return_value = build_single_block_result("12,50 €", language=None, language_confidence=0)

    assert get_translations(post_scan().json()) == ["12,50 €"]


def test_dark_image_without_text_is_reported(post_scan):
    scan = post_scan(encode_image(Image.new("RGB", (90, 120)))).json()

    assert (scan["status"], scan["isDark"]) == ("no_text", True)


def test_cut_off_edges_are_reported(post_scan, engine):
    engine.run_ocr.return_value = replace(MENU_OCR_RESULT, cut_off_edges=(ImageEdge.LEFT,))

    assert post_scan().json()["cutOffEdges"] == ["left"]


def test_low_confidence_asks_for_the_language(post_scan, engine):
    engine.run_ocr.return_value = UNCERTAIN_RESULT

    scan = post_scan().json()

    assert (scan["status"], scan["candidateLangs"]) == ("language_uncertain", ["fr", "ca"])
    engine.translate_blocks.assert_not_called()


@pytest.mark.parametrize("first_result", [UNCERTAIN_RESULT, MENU_OCR_RESULT])
def test_naming_the_language_processes_the_photo_again(api_client, post_scan, engine, first_result):
    engine.run_ocr.return_value = first_result
    scan_id = post_scan().json()["id"]

    scan = api_client.post(f"/scans/{scan_id}/language", {"sourceLang": "ca"}).json()

    assert (scan["status"], scan["sourceLang"], len(scan["blocks"])) == ("completed", "ca", len(MENU_LINES))
    assert engine.run_ocr.call_args.args[1] == LangCode.CA


def test_sideways_photo_is_served_upright(api_client, post_scan, engine):
    engine.run_ocr.return_value = replace(MENU_OCR_RESULT, rotation_degrees=90)
    sideways_image = Image.new("L", (64, 32))
    sideways_image.paste(255, (0, 0, 32, 32))
    scan = post_scan(encode_image(sideways_image)).json()

    image = Image.open(BytesIO(api_client.get(scan["imageUri"]).content))

    assert image.size == (scan["imageWidth"], scan["imageHeight"]) == (32, 64)
    assert image.getpixel((16, 8)) == (255, 255, 255)


def test_session_takes_title_and_languages_from_the_scan(post_scan):
    post_scan()

    assert Session.objects.values_list("title", "lang_a", "lang_b").get() == ("[en] Menu du jour", "fr", "en")


def test_pages_share_a_session(post_scan):
    session_id = post_scan().json()["sessionId"]

    post_scan(sessionId=session_id)

    assert Session.objects.get().scans.count() == 2


def test_concurrent_uploads_of_one_id_store_one_scan(post_scan, engine, media_root):
    ids = {"id": uuid4(), "sessionId": uuid4()}

    responses = run_concurrently(lambda fields: post_scan(**fields), [ids] * 3)

    assert [response.status_code for response in responses] == [200] * 3
    assert PhotoScan.objects.count() == len(list(media_root.rglob("*.jpg"))) == engine.run_ocr.call_count == 1


def test_uploads_are_rate_limited(post_scan, settings):
    settings.RATE_LIMIT_OVERRIDES = {SCANS_PER_USER.name: 1}
    post_scan()

    assert get_error(post_scan()) == (429, "rate_limited")


@pytest.mark.parametrize(("field_name", "attribute_name"), [("id", "id"), ("sessionId", "session_id")])
def test_upload_rejects_id_of_another_user(post_scan, field_name, attribute_name):
    response = post_scan(**{field_name: getattr(PhotoScanFactory(), attribute_name)})

    assert get_error(response) == (404, "not_found")
    assert PhotoScan.objects.count() == Session.objects.count() == 1


def test_upload_rejects_session_of_another_type(post_scan, user):
    assert get_error(post_scan(sessionId=SessionFactory(user=user).id)) == (404, "not_found")


@pytest.mark.parametrize(
    ("method", "path"), [("get", ""), ("get", "/image"), ("post", "/language"), ("post", "/retry")]
)
def test_scan_of_another_user_is_not_found(api_client, method, path):
    response = getattr(api_client, method)(f"/scans/{PhotoScanFactory().id}{path}", {"sourceLang": "fr"})

    assert get_error(response) == (404, "not_found")


def test_image_requires_authentication(anonymous_client):
    assert anonymous_client.get(f"/scans/{PhotoScanFactory().id}/image").status_code == 401
