from dataclasses import dataclass
from datetime import timedelta
from typing import IO
from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction
from django.db.models import QuerySet
from django.db.models.functions import Now
from django.shortcuts import get_object_or_404
from PIL.Image import Image

from accounts.rate_limits import RateLimit, enforce_rate_limit
from accounts.services import lock_user
from config.database import release_database_connection
from config.errors import NotFoundError
from engine.languages import LangCode
from photos.images import decode_upload, encode_jpeg
from photos.models import PhotoScan, ScanStatus
from photos.tasks import process_scan
from translation.models import Session, SessionType

SCANS_PER_USER = RateLimit("scans_per_user", max_count=20, window=timedelta(minutes=1))


@dataclass(frozen=True)
class ScanUpload:
    """With `source_lang=None`, the language is detected."""

    id: UUID
    user_id: UUID
    session_id: UUID
    image: IO[bytes]
    target_lang: LangCode
    source_lang: LangCode | None = None


def select_user_scans(user_id: UUID) -> QuerySet[PhotoScan]:
    return PhotoScan.objects.filter(session__user_id=user_id)


def create_scan(upload: ScanUpload) -> None:
    """Store the image and queue its processing. A repeated `upload.id` changes nothing."""
    if select_user_scans(upload.user_id).filter(id=upload.id).exists():
        return
    enforce_rate_limit(SCANS_PER_USER, upload.user_id)
    release_database_connection()
    store_scan(upload, decode_upload(upload.image))


@transaction.atomic
def store_scan(upload: ScanUpload, image: Image) -> None:
    user = lock_user(upload.user_id)
    session, _ = Session.objects.select_for_update().get_or_create(
        id=upload.session_id,
        defaults={
            "user": user,
            "type": SessionType.PHOTO,
            "lang_a": upload.source_lang or upload.target_lang,
            "lang_b": upload.target_lang,
        },
    )
    scan, is_new = PhotoScan.objects.get_or_create(
        id=upload.id,
        defaults={
            "session": session,
            "upright_width": image.width,
            "upright_height": image.height,
            "source_lang": upload.source_lang,
            "target_lang": upload.target_lang,
        },
    )
    # Clients choose both ids, so either can belong to another user.
    if scan.session.user_id != upload.user_id or scan.session.type != SessionType.PHOTO:
        raise NotFoundError(f"user has no photo session {upload.session_id} for scan {upload.id}")
    if is_new:
        scan.image.save(f"{scan.id}.jpg", ContentFile(encode_jpeg(image)))
        enqueue_scan(scan)


def enqueue_scan(scan: PhotoScan) -> None:
    scan.session.save(update_fields=["updated_at"])
    transaction.on_commit(lambda: process_scan.delay(scan.id), robust=True)


def lock_scan(*, user_id: UUID, scan_id: UUID) -> PhotoScan:
    session = get_object_or_404(Session.objects.select_for_update(of=["self"]), user_id=user_id, scans=scan_id)
    return get_object_or_404(session.scans.select_for_update(), id=scan_id)


def restart_scan(scan: PhotoScan) -> None:
    scan.status = ScanStatus.TRANSLATING if scan.blocks.exists() else ScanStatus.RECOGNIZING
    scan.error_code = None
    scan.attempt_count = 0
    scan.claimable_at = Now()
    scan.save()
    enqueue_scan(scan)


def set_scan_language(*, user_id: UUID, scan_id: UUID, source_lang: LangCode) -> None:
    """Recognize the image again, because the language selects the recognition model."""
    enforce_rate_limit(SCANS_PER_USER, user_id)
    with transaction.atomic():
        scan = lock_scan(user_id=user_id, scan_id=scan_id)
        if scan.source_lang != source_lang:
            scan.source_lang = source_lang
            scan.blocks.all().delete()
            restart_scan(scan)


def retry_scan(*, user_id: UUID, scan_id: UUID) -> None:
    enforce_rate_limit(SCANS_PER_USER, user_id)
    with transaction.atomic():
        scan = lock_scan(user_id=user_id, scan_id=scan_id)
        if scan.status == ScanStatus.FAILED:
            restart_scan(scan)
