import logging
from collections.abc import Iterable
from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.db.models import QuerySet
from django.db.models.functions import Now

from config.database import release_database_connection
from engine.batching import split_into_segments
from engine.errors import EngineUnavailableError, InvalidModelOutputError
from engine.interface import BACKGROUND_TIMEOUT_SECONDS
from engine.languages import LangCode
from engine.loader import get_engine
from rooms.localized_messages import LocalizedMessage, localize_original
from rooms.models import Membership, Message, MessageTranslation, Room, RoomState, TranslationStatus
from rooms.push import push_message

logger = logging.getLogger(__name__)

# Per segment of a message. It exceeds the engine's timeout, so a claim expires only when its worker has died.
CLAIM_DURATION = timedelta(seconds=BACKGROUND_TIMEOUT_SECONDS + 10)
REQUEUE_DELAY = timedelta(seconds=5)
REQUEUE_BATCH_SIZE = 200
CONTEXT_MESSAGE_COUNT = 3
ERASE_BATCH_SIZE = 1000


def enqueue_translations(translations: Iterable[MessageTranslation]) -> None:
    for translation in translations:
        translate_message.delay(translation.message_id, translation.language)


def select_pending_translations() -> QuerySet[MessageTranslation]:
    return MessageTranslation.objects.filter(status=TranslationStatus.PENDING)


@shared_task
def translate_message(message_id: UUID, language: str) -> None:
    stored_message = Message.objects.select_related("sender").filter(id=message_id).first()
    if stored_message is None:
        return
    # A long message takes several model calls. Under a fixed timeout, it could be repeated forever.
    segment_count = len(split_into_segments(stored_message.text))
    pending_translation = select_pending_translations().filter(message_id=message_id, language=language)
    claim_expiry = Now() + segment_count * CLAIM_DURATION
    is_claimed = pending_translation.filter(claimable_at__lte=Now()).update(claimable_at=claim_expiry)
    if not is_claimed:
        return
    original = replace(localize_original(stored_message), language=language)
    try:
        message = translate_with_context(original, timeout_seconds=segment_count * BACKGROUND_TIMEOUT_SECONDS)
    except EngineUnavailableError as error:
        logger.warning("translation of message_id=%s into %s stays pending: %s", message_id, language, error)
        pending_translation.update(claimable_at=Now())
        return

    # The row is gone if the message was erased during the engine call. The readers can have changed too.
    is_stored = pending_translation.update(
        status=message.translation_status, text=message.translated_text, idiom_note=message.idiom_note
    )
    if is_stored:
        readers = Membership.objects.filter(room_id=message.room_id, language=language)
        push_message(message, readers.values_list("user_id", flat=True))


def translate_with_context(message: LocalizedMessage, timeout_seconds: float) -> LocalizedMessage:
    context_range = (message.sequence - CONTEXT_MESSAGE_COUNT, message.sequence - 1)
    earlier_messages = Message.objects.filter(room_id=message.room_id, sequence__range=context_range)
    context = list(earlier_messages.order_by("sequence").values_list("text", flat=True))
    release_database_connection()
    try:
        result = get_engine().translate_text(
            message.text,
            source_lang=LangCode(message.source_lang),
            target_lang=LangCode(message.language),
            context=context,
            timeout_seconds=timeout_seconds,
        )
    except InvalidModelOutputError as error:
        logger.warning("translation of message_id=%s into %s failed: %s", message.id, message.language, error)
        return replace(message, translation_status=TranslationStatus.FAILED)
    return replace(
        message,
        translation_status=TranslationStatus.TRANSLATED,
        translated_text=result.text,
        idiom_note=result.idiom_note,
    )


@shared_task
def requeue_stale_translations() -> None:
    """Recover from a lost task, a dead worker or an unavailable model server.

    This task waits in the same queue as translate_message and expires there, so it adds nothing to a backlog.
    """
    stale_translations = select_pending_translations().filter(claimable_at__lte=Now() - REQUEUE_DELAY)
    enqueue_translations(stale_translations.order_by("claimable_at")[:REQUEUE_BATCH_SIZE])


@shared_task
def erase_deleted_rooms() -> None:
    deleted_rooms = Room.objects.filter(state=RoomState.DELETED)
    while deleted_rooms.exists():
        erase_next_batch(deleted_rooms)


@transaction.atomic
def erase_next_batch(deleted_rooms: QuerySet[Room]) -> None:
    # The lock prevents a deadlock with the erasure of the owner's account, which updates the same messages.
    room = deleted_rooms.select_for_update(no_key=True).first()
    if room is None:
        return
    deleted_count, _ = Message.objects.filter(id__in=room.messages.values("id")[:ERASE_BATCH_SIZE]).delete()
    if deleted_count == 0:
        room.delete()
