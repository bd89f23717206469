from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from translation.models import Session, SessionState, SessionType

UNSAVED_SESSION_RETENTION = timedelta(hours=24)


@shared_task
@transaction.atomic
def delete_expired_sessions() -> None:
    """Delete the unsaved sessions that had no activity within UNSAVED_SESSION_RETENTION.

    An abandoned Listen session is saved instead, by listen.tasks.
    """
    cutoff = timezone.now() - UNSAVED_SESSION_RETENTION
    # The row locks keep a concurrent save from being deleted.
    expired_sessions = (
        Session.objects.select_for_update(skip_locked=True)
        .filter(state=SessionState.ACTIVE, started_at__lte=cutoff)
        .exclude(type=SessionType.LISTEN)
        .exclude(utterances__created_at__gt=cutoff)
    )
    Session.objects.filter(id__in=list(expired_sessions.values_list("id", flat=True))).delete()
