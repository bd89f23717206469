"""Fixed-window rate limits. Counters are in PostgreSQL, so they hold across processes and without Redis."""

import math
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac

from accounts.models import RateLimitCounter
from config.errors import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    """The setting RATE_LIMIT_OVERRIDES can replace `max_count`, by `name`."""

    name: str
    max_count: int
    window: timedelta


@transaction.atomic
def enforce_rate_limit(limit: RateLimit, key: str | UUID) -> None:
    """Count one request for `key`, or raise RateLimitedError.

    Call it outside the transaction that it guards, because a rollback would undo the count.
    """
    now = timezone.now()
    max_count = settings.RATE_LIMIT_OVERRIDES.get(limit.name, limit.max_count)
    counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
        key_digest=salted_hmac(limit.name, str(key), algorithm="sha256").hexdigest(),
        defaults={"expires_at": now + limit.window},
    )
    if counter.expires_at <= now:
        counter.count = 0
        counter.expires_at = now + limit.window
    if counter.count >= max_count:
        raise RateLimitedError(
            f"rate limit {limit.name} allows {max_count} requests per {limit.window.total_seconds():.0f}s",
            retry_after_seconds=math.ceil((counter.expires_at - now).total_seconds()),
        )
    counter.count += 1
    counter.save()
