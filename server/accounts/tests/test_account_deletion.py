from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError

from accounts.models import SignInCode, User
from accounts.services import update_profile
from accounts.signals import account_deletion_requested, account_erasing, tokens_revoked
from accounts.tasks import erase_account, requeue_account_erasures
from config.errors import NotAuthenticatedError


def test_revokes_every_token_before_erasure(api_client, create_api_client, user):
    other_device = create_api_client(user)

    response = api_client.delete("/profile")

    assert response.status_code == 204
    assert [client.get("/profile").status_code for client in (api_client, other_device)] == [401, 401]


@pytest.mark.parametrize("signal", [tokens_revoked, account_deletion_requested], ids=["tokens", "deletion"])
def test_sends_signal_before_erasure(api_client, user, connect_receiver, signal):
    receiver = connect_receiver(signal)

    api_client.delete("/profile")

    assert receiver.call_args.kwargs["user"] == user


def test_same_email_gets_a_new_account_before_erasure(api_client, user, receive_code, verify_code):
    api_client.delete("/profile")

    profile = verify_code(receive_code(user.email), user.email).json()["profile"]

    assert profile["id"] != str(user.id)
    assert profile["displayName"] == ""


def test_deletes_the_pending_sign_in_code(api_client, user, request_code):
    request_code(user.email)

    api_client.delete("/profile")

    assert not SignInCode.objects.exists()


def test_rejects_a_token_issued_during_deletion(api_client, create_api_client, user):
    api_client.delete("/profile")

    assert create_api_client(user).get("/profile").status_code == 401


def test_rejects_a_profile_update_that_was_already_authenticated(api_client, user):
    api_client.delete("/profile")

    with pytest.raises(NotAuthenticatedError):
        update_profile(user_id=user.id, changes={"display_name": "Ana"})


@pytest.mark.django_db(transaction=True)
def test_task_erases_the_user(api_client):
    api_client.delete("/profile")

    assert not User.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_succeeds_while_the_broker_is_down(api_client):
    with patch("accounts.services.erase_account.delay", side_effect=OperationalError):
        response = api_client.delete("/profile")

    assert response.status_code == 204


def test_periodic_task_finishes_a_failed_erasure(api_client, user, connect_receiver):
    api_client.delete("/profile")
    connect_receiver(account_erasing).side_effect = [PermissionError, None]
    with pytest.raises(PermissionError):
        erase_account(user.id)

    requeue_account_erasures()

    assert not User.objects.exists()


def test_task_keeps_a_user_who_requested_no_deletion(user):
    erase_account(user.id)

    assert User.objects.contains(user)
