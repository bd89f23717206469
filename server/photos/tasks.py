import logging
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.db.models import F, QuerySet
from django.db.models.functions import Now

from config.errors import ApiError, ServerError
from engine.errors import EngineUnavailableError, InvalidModelOutputError
from photos.models import PENDING_STATUSES, PhotoScan, ScanStatus
from photos.processing import CLAIM_DURATION, StaleScanError, recognize_scan, select_unchanged_scan, translate_scan
from translation import errors as api_errors

logger = logging.getLogger(__name__)

MAX_ATTEMPTS = 4
REQUEUE_DELAY = timedelta(seconds=5)
REQUEUE_BATCH_SIZE = 100


def select_pending_scans() -> QuerySet[PhotoScan]:
    return PhotoScan.objects.filter(status__in=PENDING_STATUSES)


def claim_scan(scan_id: UUID) -> PhotoScan | None:
    pending_scan = select_pending_scans().filter(id=scan_id)
    is_claimed = pending_scan.filter(claimable_at__lte=Now()).update(
        claimable_at=Now() + CLAIM_DURATION, attempt_count=F("attempt_count") + 1
    )
    return pending_scan.first() if is_claimed else None


def fail_scan(scan: PhotoScan, error_class: type[ApiError]) -> None:
    logger.warning("scan_id=%s failed with code=%s", scan.id, error_class.code)
    select_unchanged_scan(scan).update(status=ScanStatus.FAILED, error_code=error_class.code)


def postpone_scan(scan: PhotoScan) -> None:
    """Leave the scan to requeue_stale_scans, or report the outage when it has lasted for MAX_ATTEMPTS."""
    if scan.attempt_count < MAX_ATTEMPTS:
        select_unchanged_scan(scan).update(claimable_at=Now())
    else:
        fail_scan(scan, api_errors.EngineUnavailableError)


@shared_task
def process_scan(scan_id: UUID) -> None:
    scan = claim_scan(scan_id)
    if scan is None:
        return
    if scan.attempt_count > MAX_ATTEMPTS:
        # An image that kills its worker must not be retried forever.
        fail_scan(scan, ServerError)
        return
    try:
        if scan.status == ScanStatus.RECOGNIZING:
            recognize_scan(scan)
        if scan.status == ScanStatus.TRANSLATING:
            translate_scan(scan)
    except StaleScanError:
        logger.info("discarded a stale result for scan_id=%s", scan_id)
    except EngineUnavailableError as error:
        logger.warning("engine is unavailable for scan_id=%s: %s", scan_id, error)
        postpone_scan(scan)
    except InvalidModelOutputError:
        fail_scan(scan, api_errors.TranslationFailedError)
    except Exception:
        fail_scan(scan, ServerError)
        raise


@shared_task
def requeue_stale_scans() -> None:
    """Recover from a lost task, a dead worker or an unavailable model server."""
    stale_scans = select_pending_scans().filter(claimable_at__lte=Now() - REQUEUE_DELAY)
    for scan_id in stale_scans.values_list("id", flat=True)[:REQUEUE_BATCH_SIZE]:
        process_scan.delay(scan_id)
