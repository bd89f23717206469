"""The two stages of a scan. Each result is stored as it arrives, so another worker can continue from it."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.db.models.functions import Now

from config.database import release_database_connection
from engine.errors import InvalidModelOutputError
from engine.interface import BACKGROUND_TIMEOUT_SECONDS, MIN_DETECTION_CONFIDENCE, Translation
from engine.languages import LangCode
from engine.loader import get_engine
from engine.ocr.results import OcrResult, TextBlock
from photos.images import load_image
from photos.models import PhotoBlock, PhotoScan, ScanStatus
from translation.models import Session
from translation.sessions import build_default_title

# Longer than a model call, and renewed with each stored result. If recognition outlasts it, the first result is kept.
CLAIM_DURATION = timedelta(seconds=BACKGROUND_TIMEOUT_SECONDS + 10)
MAX_REJECTED_LINE_COUNT = 5


class StaleScanError(Exception):
    """During an engine call, the scan was deleted, given another language or advanced by another worker."""


def select_unchanged_scan(scan: PhotoScan) -> QuerySet[PhotoScan]:
    return PhotoScan.objects.filter(id=scan.id, status=scan.status, source_lang=scan.source_lang)


def renew_claim(scan: PhotoScan) -> Session:
    """Lock the scan's session and then the scan, in the order that deletion uses, and return the session."""
    session = Session.objects.select_for_update().filter(id=scan.session_id).first()
    is_renewed = select_unchanged_scan(scan).update(claimable_at=Now() + CLAIM_DURATION, attempt_count=0)
    if session is None or not is_renewed:
        raise StaleScanError
    return session


def recognize_scan(scan: PhotoScan) -> None:
    release_database_connection()
    image = load_image(scan)
    result = get_engine().run_ocr(image, LangCode(scan.source_lang) if scan.source_lang else None)
    store_recognition(scan, result, image.size)


@transaction.atomic
def store_recognition(scan: PhotoScan, result: OcrResult, image_size: tuple[int, int]) -> None:
    session = renew_claim(scan)
    scan.refresh_from_db()
    scan.source_lang = scan.source_lang or get_detected_language(result, scan.target_lang)
    scan.status = get_status_after_recognition(result, scan.source_lang)
    scan.candidate_langs = list(result.candidate_languages)
    scan.rotation_degrees = result.rotation_degrees
    scan.upright_width, scan.upright_height = image_size[::-1] if result.rotation_degrees % 180 else image_size
    scan.is_dark = result.is_dark
    scan.cut_off_edges = list(result.cut_off_edges)
    scan.save()
    PhotoBlock.objects.bulk_create(build_blocks(scan, result.blocks))
    session.save(update_fields=["updated_at"])


def get_detected_language(result: OcrResult, target_lang: str) -> str | None:
    if result.blocks and result.language is None:
        # Text without words, such as a price tag, needs no translation.
        return target_lang
    return result.language if result.language_confidence >= MIN_DETECTION_CONFIDENCE else None


def get_status_after_recognition(result: OcrResult, source_lang: str | None) -> ScanStatus:
    if not result.blocks:
        return ScanStatus.NO_TEXT
    return ScanStatus.TRANSLATING if source_lang else ScanStatus.LANGUAGE_UNCERTAIN


def build_blocks(scan: PhotoScan, text_blocks: Sequence[TextBlock]) -> list[PhotoBlock]:
    return [
        PhotoBlock(
            scan=scan,
            index=index,
            text=block.text,
            line_count=block.line_count,
            background_color=block.background_color,
            **asdict(block.box),
        )
        for index, block in enumerate(text_blocks)
    ]


def translate_scan(scan: PhotoScan) -> None:
    try:
        translate_blocks(scan, list(scan.blocks.filter(translated=None)))
    except InvalidModelOutputError:
        translate_blocks_separately(scan)


def translate_blocks_separately(scan: PhotoScan) -> None:
    """A few misread lines, such as a logo, keep their text instead of failing the page."""
    max_rejected_count = min(MAX_REJECTED_LINE_COUNT, scan.blocks.count() // 2)
    rejected_blocks = []
    for block in scan.blocks.filter(translated=None):
        try:
            translate_blocks(scan, [block])
        except InvalidModelOutputError:
            rejected_blocks.append(block)
            if block.line_count > 1 or len(rejected_blocks) > max_rejected_count:
                raise
    for block in rejected_blocks:
        store_translation(scan, block, Translation(block.text))


def translate_blocks(scan: PhotoScan, blocks: Sequence[PhotoBlock]) -> None:
    texts = [block.text for block in blocks]
    page_text = "\n".join(scan.blocks.values_list("text", flat=True))
    release_database_connection()
    translations = (
        map(Translation, texts)
        if scan.source_lang is None or scan.source_lang == scan.target_lang
        else get_engine().translate_blocks(
            texts, source_lang=LangCode(scan.source_lang), target_lang=LangCode(scan.target_lang), page_text=page_text
        )
    )
    for block, translation in zip(blocks, translations, strict=True):
        store_translation(scan, block, translation)
        release_database_connection()


@transaction.atomic
def store_translation(scan: PhotoScan, block: PhotoBlock, translation: Translation) -> None:
    session = renew_claim(scan)
    pending_blocks = scan.blocks.filter(translated=None)
    if not pending_blocks.filter(id=block.id).update(translated=translation.text, idiom_note=translation.idiom_note):
        raise StaleScanError
    if not pending_blocks.exists():
        select_unchanged_scan(scan).update(status=ScanStatus.COMPLETED)
    session.title = session.title or build_default_title(translation.text)
    session.lang_a = scan.source_lang or session.lang_a
    session.save(update_fields=["title", "lang_a", "updated_at"])
