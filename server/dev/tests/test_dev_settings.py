import runpy
from threading import Event

import pytest

from accounts.sign_in import CODE_REQUESTS_PER_EMAIL
from dev.background_tasks import executor
from photos.models import PhotoScan, ScanStatus
from photos.tasks import process_scan
from photos.tests.factories import PhotoScanFactory

TIMEOUT_SECONDS = 30


@pytest.fixture
def dev_settings(monkeypatch):
    """The settings of `npm run dev` without the optional variables."""
    for name in ("REDIS_URL", "LLM_BASE_URL", "SPEECH_BASE_URL", "RATE_LIMIT_OVERRIDES"):
        monkeypatch.delenv(name, raising=False)
    return runpy.run_module("dev.settings")


def test_sign_in_is_not_limited_to_the_production_count(dev_settings, settings, anonymous_client):
    settings.RATE_LIMIT_OVERRIDES = dev_settings["RATE_LIMIT_OVERRIDES"]

    for _ in range(CODE_REQUESTS_PER_EMAIL.max_count + 1):
        response = anonymous_client.post("/auth/request-code", {"email": "sanne@example.com"})

    assert response.status_code == 204


@pytest.mark.django_db(transaction=True)
def test_scan_is_processed_after_delay_returns(dev_settings):
    delay_task = dev_settings["CELERY_TASK_ANNOTATIONS"][process_scan.name]["delay"]
    start_event = Event()
    executor.submit(start_event.wait, TIMEOUT_SECONDS)

    delay_task(process_scan, PhotoScanFactory().id)
    initial_status = PhotoScan.objects.get().status
    start_event.set()
    executor.submit(lambda: None).result(TIMEOUT_SECONDS)

    assert (initial_status, PhotoScan.objects.get().status) == (ScanStatus.RECOGNIZING, ScanStatus.COMPLETED)
