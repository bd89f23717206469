import pytest

from accounts.signals import home_language_changed
from config.tests.responses import get_error


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer unknown", "Basic YW5hOg=="])
def test_requires_a_valid_bearer_token(anonymous_client, authorization):
    response = anonymous_client.get("/profile", headers={"Authorization": authorization})

    assert get_error(response) == (401, "not_authenticated")


def test_get_takes_one_query(api_client, user, django_assert_num_queries):
    with django_assert_num_queries(1):
        response = api_client.get("/profile")

    assert response.json()["id"] == str(user.id)


@pytest.mark.parametrize(
    "changes",
    [
        {"displayName": "Ana"},
        {"displayName": "😅" * 40},
        {"homeLanguage": "hy"},
        {"audioMode": True},
        {"speechRate": 0.5},
        {"speechRate": 2.0},
        {"voiceId": "com.apple.voice.compact.nl-NL.Xander"},
        {"voiceId": ""},
        {},
    ],
)
def test_patch_changes_only_the_given_field(api_client, changes):
    profile = api_client.get("/profile").json()

    response = api_client.patch("/profile", changes)

    assert response.json() == api_client.get("/profile").json() == {**profile, **changes}


@pytest.mark.parametrize(
    "changes",
    [
        {"displayName": "  "},
        {"displayName": "\u200b"},
        {"displayName": "a" * 41},
        {"displayName": "a\x00"},
        {"displayName": None},
        {"homeLanguage": "sv"},
        {"speechRate": 0.49},
        {"speechRate": 2.01},
        {"speechRate": "nan"},
    ],
)
def test_patch_rejects_invalid_value(api_client, changes):
    assert get_error(api_client.patch("/profile", changes)) == (400, "invalid_request")


def test_display_name_length_is_counted_after_trimming_and_nfc(api_client):
    response = api_client.patch("/profile", {"displayName": " " + "e\u0302\u0303" * 40})

    assert response.json()["displayName"] == "\u1ec5" * 40


def test_pasted_display_name_becomes_one_line(api_client):
    response = api_client.patch("/profile", {"displayName": "Ana\r\nde  Wit"})

    assert response.json()["displayName"] == "Ana de Wit"


def test_email_is_read_only(api_client, user):
    response = api_client.patch("/profile", {"email": "other@example.com"})

    assert response.json()["email"] == user.email


@pytest.mark.parametrize(("language", "expected_count"), [("nl", 1), ("en", 0)])
def test_signals_only_a_changed_home_language(api_client, connect_receiver, language, expected_count):
    receiver = connect_receiver(home_language_changed)

    api_client.patch("/profile", {"homeLanguage": language})

    assert receiver.call_count == expected_count
