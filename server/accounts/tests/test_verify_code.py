from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from accounts.models import DeviceToken, SignInCode
from accounts.sign_in import hash_code
from accounts.tasks import delete_expired_sign_in_codes
from accounts.tests.factories import UserFactory
from config.tests.concurrency import run_concurrently
from config.tests.responses import get_error

INVALID_CODE = (400, "invalid_code")


def build_wrong_codes(code, count):
    return [f"{(int(code) + offset) % 1_000_000:06}" for offset in range(1, count + 1)]


def test_first_sign_in_returns_a_profile_without_display_name(receive_code, verify_code):
    profile = verify_code(receive_code()).json()["profile"]

    assert (profile["email"], profile["displayName"]) == ("ana@example.com", "")


def test_token_authenticates_the_user(receive_code, verify_code, anonymous_client):
    result = verify_code(receive_code()).json()

    response = anonymous_client.get("/profile", headers={"Authorization": f"Bearer {result['token']}"})

    assert response.json() == result["profile"]


def test_token_is_not_stored_in_plain_text(receive_code, verify_code):
    token = verify_code(receive_code()).json()["token"]

    assert token not in DeviceToken.objects.values_list().get()


def test_each_sign_in_gets_its_own_token(receive_code, verify_code):
    tokens = {verify_code(receive_code()).json()["token"] for _ in range(2)}

    assert len(tokens) == DeviceToken.objects.count() == 2


@pytest.mark.parametrize("email", [" Ana@Example.com ", "ａｎａ＠example.com", "\u202aana@example.com\u202c\u00a0"])
def test_email_as_typed_is_the_same_account(receive_code, verify_code, email):
    user = UserFactory(email="ana@example.com")

    response = verify_code(receive_code(email), email)

    assert response.json()["profile"]["id"] == str(user.id)


@pytest.mark.parametrize("typed_code", ["123 456", " 123-456\n", "１２３４５６", "๑๒๓๔๕๖"])
def test_accepts_code_as_pasted(request_code, verify_code, monkeypatch, typed_code):
    monkeypatch.setattr("accounts.sign_in.get_random_string", lambda *_: "123456")
    request_code()

    assert verify_code(typed_code).status_code == 200


def test_rejects_wrong_code(receive_code, verify_code):
    [wrong_code] = build_wrong_codes(receive_code(), count=1)

    assert get_error(verify_code(wrong_code)) == INVALID_CODE


def test_rejects_code_of_another_email(receive_code, verify_code):
    code = receive_code("bob@example.com")

    assert get_error(verify_code(code, "ana@example.com")) == INVALID_CODE


def test_rejects_used_code(receive_code, verify_code):
    code = receive_code()
    verify_code(code)

    assert get_error(verify_code(code)) == INVALID_CODE


def test_new_code_replaces_the_previous_one(receive_code, verify_code):
    previous_code = receive_code()

    receive_code()

    assert get_error(verify_code(previous_code)) == INVALID_CODE


@pytest.mark.parametrize(("age", "expected_status"), [(timedelta(minutes=9), 200), (timedelta(minutes=10), 400)])
def test_code_expires_after_ten_minutes(receive_code, verify_code, time_machine, age, expected_status):
    code = receive_code()

    time_machine.move_to(timezone.now() + age)

    assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(receive_code, verify_code, wrong_count, expected_status):
    code = receive_code()
    for wrong_code in build_wrong_codes(code, wrong_count):
        verify_code(wrong_code)

    assert verify_code(code).status_code == expected_status


def test_new_code_resets_the_attempts(receive_code, verify_code):
    for wrong_code in build_wrong_codes(receive_code(), count=5):
        verify_code(wrong_code)

    assert verify_code(receive_code()).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_only_five_of_thirty_concurrent_guesses_are_compared(receive_code, verify_code):
    wrong_codes = build_wrong_codes(receive_code(), count=30)

    with patch("accounts.sign_in.hash_code", wraps=hash_code) as hash_guess:
        run_concurrently(verify_code, wrong_codes)

    assert len(hash_guess.call_args_list) == 5


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_of_one_code_sign_in_once(receive_code, verify_code):
    responses = run_concurrently(verify_code, [receive_code()] * 30)

    assert sorted(response.status_code for response in responses) == [200] + [400] * 29


def test_cleanup_deletes_only_expired_codes(request_code, time_machine):
    request_code("expired@example.com")
    time_machine.move_to(timezone.now() + timedelta(minutes=10))
    request_code("current@example.com")

    delete_expired_sign_in_codes()

    assert SignInCode.objects.get().email == "current@example.com"
