from collections.abc import Mapping
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import SignInCode, User
from accounts.signals import account_deletion_requested, home_language_changed
from accounts.tasks import erase_account
from accounts.tokens import revoke_tokens
from config.errors import NotAuthenticatedError


def lock_user(user_id: UUID) -> User:
    """Lock the user's row, so that the transaction cannot overlap the deletion of the account."""
    user = User.objects.select_for_update(no_key=True).filter(id=user_id, deletion_requested_at=None).first()
    if user is None:
        raise NotAuthenticatedError(f"user {user_id} was deleted")
    return user


@transaction.atomic
def update_profile(*, user_id: UUID, changes: Mapping[str, object]) -> User:
    user = lock_user(user_id)
    previous_language = user.home_language
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=changes.keys())
    if user.home_language != previous_language:
        home_language_changed.send(sender=User, user=user)
    return user


@transaction.atomic
def request_account_deletion(user_id: UUID) -> None:
    """End all access and free the email address now. A task erases the data afterwards."""
    user = lock_user(user_id)
    revoke_tokens(user=user, token_ids=list(user.device_tokens.values_list("id", flat=True)))
    account_deletion_requested.send(sender=User, user=user)
    SignInCode.objects.filter(email=user.email).delete()

    # Updating a unique column blocks inserts that reference this row. Doing so before
    # the receivers take their locks could deadlock with such an insert.
    user.email = f"{user.id}@deleted.invalid"
    user.deletion_requested_at = timezone.now()
    user.save(update_fields=["email", "deletion_requested_at"])
    transaction.on_commit(lambda: erase_account.delay(user.id), robust=True)
