"""Requests translations. rooms.tasks performs them."""

from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from rooms.localized_messages import LocalizedMessage, localize_messages
from rooms.models import Message, MessageTranslation, TranslationStatus
from rooms.tasks import enqueue_translations


def request_translations(translations: list[MessageTranslation]) -> None:
    """Store the unsaved `translations` as pending. A row that a concurrent request created first is kept."""
    MessageTranslation.objects.bulk_create(translations, ignore_conflicts=True)
    transaction.on_commit(lambda: enqueue_translations(translations), robust=True)


def localize_on_demand(messages: QuerySet[Message], language: str) -> list[LocalizedMessage]:
    """Localize `messages`, and request each translation into `language` that nobody has requested yet."""
    localized_messages = localize_messages(messages, language)
    missing_ids = [message.id for message in localized_messages if message.is_translation_missing]
    if not missing_ids:
        return localized_messages
    request_missing_translations(missing_ids, language)
    updated = {
        message.id: message for message in localize_messages(Message.objects.filter(id__in=missing_ids), language)
    }
    return [updated.get(message.id, message) for message in localized_messages]


@transaction.atomic
def request_missing_translations(message_ids: list[UUID], language: str) -> None:
    # The lock waits for a concurrent account erasure, so that a tombstone never gets a translation.
    messages = Message.objects.select_for_update(no_key=True).filter(id__in=message_ids).exclude(sender=None)
    newest_first = messages.order_by("-sent_at", "id")
    request_translations([MessageTranslation(message=message, language=language) for message in newest_first])


def retry_failed_translation(message: Message, language: str) -> LocalizedMessage:
    message.translations.filter(language=language, status=TranslationStatus.FAILED).delete()
    return localize_on_demand(Message.objects.filter(id=message.id), language)[0]
