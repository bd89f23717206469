from pathlib import Path

import pytest
from django.db import transaction
from django.utils import timezone

from photos.tests.factories import create_processed_scan
from translation.models import SessionState
from translation.tasks import UNSAVED_SESSION_RETENTION, delete_expired_sessions

pytestmark = pytest.mark.django_db(transaction=True)


def test_session_deletion_deletes_the_image(api_client, user):
    scan = create_processed_scan(session__user=user, session__state=SessionState.SAVED)

    api_client.delete(f"/sessions/{scan.session_id}")

    assert not Path(scan.image.path).exists()


def test_session_expiry_deletes_the_image():
    scan = create_processed_scan(session__started_at=timezone.now() - UNSAVED_SESSION_RETENTION)

    delete_expired_sessions()

    assert not Path(scan.image.path).exists()


def test_account_erasure_deletes_the_image(api_client, user):
    scan = create_processed_scan(session__user=user)

    api_client.delete("/profile")

    assert not Path(scan.image.path).exists()


def test_rolled_back_deletion_keeps_the_image():
    scan = create_processed_scan()

    with transaction.atomic():
        scan.session.delete()
        transaction.set_rollback(True)

    assert Path(scan.image.path).exists()
