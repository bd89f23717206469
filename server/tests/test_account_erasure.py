from datetime import timedelta

import pytest
from django.apps import apps
from django.utils import timezone

from accounts.sign_in import request_code
from accounts.tasks import delete_expired_rate_limit_counters
from rooms.tests.factories import MembershipFactory, RoomFactory
from tests.account_data import PRIVATE_TEXT, create_account_data, create_translated_message, dump_rows

pytestmark = pytest.mark.django_db(transaction=True)

DJANGO_MODEL_LABELS = {"auth.Group", "auth.Permission", "contenttypes.ContentType"}


@pytest.fixture
def account_data():
    account_data = create_account_data()
    request_code(email=account_data.user.email, language="en", client_address="127.0.0.1")
    return account_data


@pytest.fixture
def delete_account(create_api_client, account_data):
    return lambda: create_api_client(account_data.user).delete("/profile")


def test_account_data_covers_every_model(account_data):
    empty_model_labels = {model._meta.label for model in apps.get_models()} - {label for label, _ in dump_rows()}

    assert empty_model_labels <= DJANGO_MODEL_LABELS


def test_no_row_of_deleted_account_remains(account_data, delete_account, time_machine):
    delete_account()
    # A rate limit counter holds only a keyed digest, and is deleted once its window has ended.
    time_machine.move_to(timezone.now() + timedelta(hours=1))
    delete_expired_rate_limit_counters()

    remaining_keys = {(label, key) for label, key in dump_rows() if label not in DJANGO_MODEL_LABELS}
    assert remaining_keys == {("accounts.User", user.id) for user in (account_data.member, account_data.removed_member)}


def test_other_owners_rooms_keep_nothing_of_deleted_account(account_data, delete_account):
    user = account_data.user
    create_translated_message(MembershipFactory(user=user).room, user)
    RoomFactory().removed_members.create(user=user)

    delete_account()

    assert [row for row in dump_rows().values() if PRIVATE_TEXT in row or str(user.id) in row] == []


def test_no_file_of_deleted_account_remains(delete_account, media_root):
    assert any(path.is_file() for path in media_root.rglob("*"))

    delete_account()

    assert [path for path in media_root.rglob("*") if path.is_file()] == []
