import hashlib
import secrets
from uuid import UUID

from django.db import transaction

from accounts.models import DeviceToken, User
from accounts.signals import tokens_revoked

TOKEN_BYTES = 32


def hash_token(raw_token: str) -> str:
    return hashlib.sha256(raw_token.encode()).hexdigest()


def issue_token(user: User) -> str:
    """Return a new raw token. Only its digest is stored."""
    raw_token = secrets.token_urlsafe(TOKEN_BYTES)
    DeviceToken.objects.create(user=user, digest=hash_token(raw_token))
    return raw_token


def resolve_token(raw_token: str) -> DeviceToken | None:
    """Return the token with its user loaded, or None when it is unknown or revoked."""
    tokens = DeviceToken.objects.select_related("user")
    return tokens.filter(digest=hash_token(raw_token), user__deletion_requested_at=None).first()


@transaction.atomic
def revoke_tokens(*, user: User, token_ids: list[UUID]) -> None:
    user.device_tokens.filter(id__in=token_ids).delete()
    tokens_revoked.send(sender=User, user=user, token_ids=token_ids)
