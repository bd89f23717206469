from unittest.mock import DEFAULT, Mock

import pytest
from django.db.models import F

from engine.errors import EngineUnavailableError, InvalidModelOutputError
from engine.interface import Translation
from engine.languages import LangCode
from photos.models import PhotoBlock, PhotoScan, ScanStatus
from photos.processing import CLAIM_DURATION
from photos.services import set_scan_language
from photos.tasks import MAX_ATTEMPTS, REQUEUE_DELAY, process_scan, requeue_stale_scans
from photos.tests.factories import PhotoScanFactory, create_processed_scan
from photos.tests.samples import MENU_LINES

pytestmark = pytest.mark.django_db

RESUMED_TRANSLATIONS = ["Today's menu", *(f"[en] {line}" for line in MENU_LINES[1:])]


def fail_once_after_first_block(engine, error):
    def translate_blocks(*args, **kwargs):
        engine.translate_blocks.side_effect = None
        yield Translation("Today's menu")
        raise error

    engine.translate_blocks.side_effect = translate_blocks


def reject_texts(engine, rejected_texts):
    def translate_blocks(texts, **kwargs):
        if set(texts) & set(rejected_texts):
            raise InvalidModelOutputError
        return DEFAULT

    engine.translate_blocks.side_effect = translate_blocks


def run_during_recognition(engine, action):
    def run_ocr(*args):
        action()
        return DEFAULT

    engine.run_ocr.side_effect = run_ocr


def requeue_after(delay):
    PhotoScan.objects.update(claimable_at=F("claimable_at") - delay)
    requeue_stale_scans()


def get_translations():
    return list(PhotoBlock.objects.values_list("translated", flat=True))


def get_outcome():
    return PhotoScan.objects.values_list("status", "error_code").get()


def test_scan_is_processed_after_a_broker_outage(post_scan, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(process_scan, "delay", Mock(side_effect=ConnectionError))
        post_scan()

    requeue_after(REQUEUE_DELAY)

    assert get_outcome() == (ScanStatus.COMPLETED, None)


def test_translated_blocks_are_available_before_the_rest(engine):
    fail_once_after_first_block(engine, EngineUnavailableError)

    scan = create_processed_scan()

    assert scan.status == ScanStatus.TRANSLATING
    assert get_translations()[:2] == ["Today's menu", None]


def test_translation_resumes_after_a_short_outage(engine):
    fail_once_after_first_block(engine, EngineUnavailableError)
    create_processed_scan()

    requeue_after(REQUEUE_DELAY)

    assert get_translations() == RESUMED_TRANSLATIONS
    assert engine.translate_blocks.call_args.kwargs["page_text"] == "\n".join(MENU_LINES)


def test_translation_resumes_after_a_killed_worker(engine):
    fail_once_after_first_block(engine, SystemExit)
    with pytest.raises(SystemExit):
        create_processed_scan()

    requeue_after(CLAIM_DURATION + REQUEUE_DELAY)

    assert get_translations() == RESUMED_TRANSLATIONS


def test_long_outage_fails_the_scan(engine):
    engine.translate_blocks.side_effect = EngineUnavailableError
    create_processed_scan()

    for _ in range(MAX_ATTEMPTS):
        requeue_after(REQUEUE_DELAY)

    assert get_outcome() == (ScanStatus.FAILED, "engine_unavailable")


def test_scan_that_kills_every_worker_fails():
    create_processed_scan(attempt_count=MAX_ATTEMPTS)

    assert get_outcome() == (ScanStatus.FAILED, "server_error")


def test_unexpected_error_fails_the_scan(engine):
    engine.run_ocr.side_effect = RuntimeError

    with pytest.raises(RuntimeError):
        create_processed_scan()

    assert get_outcome() == (ScanStatus.FAILED, "server_error")


@pytest.mark.parametrize("index", [0, 1])
def test_one_untranslatable_line_keeps_its_text(engine, index):
    reject_texts(engine, [MENU_LINES[index]])

    create_processed_scan()

    assert get_translations()[index : index + 2] == [MENU_LINES[index], f"[en] {MENU_LINES[index + 1]}"]


@pytest.mark.parametrize("rejected_texts", [MENU_LINES, MENU_LINES[3:]])
def test_repeated_invalid_output_fails_the_scan(engine, rejected_texts):
    reject_texts(engine, rejected_texts)

    create_processed_scan()

    assert get_outcome() == (ScanStatus.FAILED, "translation_failed")


def test_failed_scan_leaves_every_rejected_line_for_the_retry(engine):
    reject_texts(engine, MENU_LINES[3:])

    create_processed_scan()

    assert set(get_translations()[3:]) == {None}


def test_retry_continues_a_failed_scan(api_client, post_scan, engine):
    reject_texts(engine, MENU_LINES)
    scan_id = post_scan().json()["id"]
    reject_texts(engine, [])

    api_client.post(f"/scans/{scan_id}/retry")

    assert get_outcome() == (ScanStatus.COMPLETED, None)
    engine.run_ocr.assert_called_once()


def test_duplicate_task_leaves_a_claimed_scan_alone(engine):
    scan = PhotoScanFactory()
    run_during_recognition(engine, lambda: process_scan(scan.id))

    process_scan(scan.id)

    engine.run_ocr.assert_called_once()


def test_result_for_a_deleted_session_is_discarded(engine):
    scan = PhotoScanFactory()
    run_during_recognition(engine, scan.session.delete)

    process_scan(scan.id)

    assert not PhotoScan.objects.exists()


def test_result_for_the_previous_language_is_discarded(engine):
    scan = PhotoScanFactory()
    run_during_recognition(
        engine, lambda: set_scan_language(user_id=scan.session.user_id, scan_id=scan.id, source_lang=LangCode.CA)
    )

    process_scan(scan.id)

    assert get_outcome() == (ScanStatus.RECOGNIZING, None)
    assert not PhotoBlock.objects.exists()
