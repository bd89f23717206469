from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from accounts.models import RateLimitCounter, SignInCode, User
from accounts.signals import account_erasing


@shared_task
@transaction.atomic
def erase_account(user_id: UUID) -> None:
    user = User.objects.select_for_update(no_key=True).filter(id=user_id, deletion_requested_at__isnull=False).first()
    if user is None:
        return
    account_erasing.send(sender=User, user=user)
    user.delete()


@shared_task
def requeue_account_erasures() -> None:
    """Finish the deletions whose task was lost or failed."""
    for user_id in User.objects.filter(deletion_requested_at__isnull=False).values_list("id", flat=True):
        erase_account.delay(user_id)


@shared_task
def delete_expired_sign_in_codes() -> None:
    SignInCode.objects.filter(expires_at__lte=timezone.now()).delete()


@shared_task
def delete_expired_rate_limit_counters() -> None:
    RateLimitCounter.objects.filter(expires_at__lte=timezone.now()).delete()
