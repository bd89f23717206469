from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import RateLimitCounter
from accounts.rate_limits import RateLimit, enforce_rate_limit
from accounts.tasks import delete_expired_rate_limit_counters
from config.errors import RateLimitedError
from config.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

LIMIT = RateLimit("example", max_count=2, window=timedelta(minutes=1))


def is_allowed(key, limit=LIMIT):
    try:
        enforce_rate_limit(limit, key)
    except RateLimitedError:
        return False
    return True


def exhaust_limit(key):
    for _ in range(LIMIT.max_count):
        enforce_rate_limit(LIMIT, key)


def test_refuses_requests_past_max_count():
    assert [is_allowed("key") for _ in range(3)] == [True, True, False]


def test_counts_each_key_separately():
    exhaust_limit("key")

    assert is_allowed("other key")


def test_counts_each_limit_separately():
    exhaust_limit("key")

    assert is_allowed("key", RateLimit("other", max_count=1, window=LIMIT.window))


def test_resets_count_after_window(time_machine):
    exhaust_limit("key")

    time_machine.move_to(timezone.now() + LIMIT.window)

    assert [is_allowed("key") for _ in range(3)] == [True, True, False]


def test_setting_overrides_max_count(settings):
    settings.RATE_LIMIT_OVERRIDES = {LIMIT.name: 1}

    assert [is_allowed("key") for _ in range(2)] == [True, False]


@pytest.mark.django_db(transaction=True)
def test_allows_exactly_max_count_of_concurrent_requests():
    assert sum(run_concurrently(is_allowed, ["key"] * 30)) == LIMIT.max_count


def test_cleanup_deletes_only_expired_counters(time_machine):
    exhaust_limit("expired key")
    time_machine.move_to(timezone.now() + LIMIT.window)
    enforce_rate_limit(LIMIT, "current key")

    delete_expired_rate_limit_counters()

    assert RateLimitCounter.objects.get().count == 1
