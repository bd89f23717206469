from smtplib import SMTPRecipientsRefused
from unittest.mock import Mock

import pytest

from accounts.models import SignInCode, User
from accounts.sign_in import CODE_REQUESTS_PER_ADDRESS, CODE_REQUESTS_PER_EMAIL
from config.tests.responses import get_error
from engine.languages import LangCode


@pytest.fixture
def one_request_per_address(settings):
    settings.RATE_LIMIT_OVERRIDES = {CODE_REQUESTS_PER_ADDRESS.name: 1}


@pytest.mark.parametrize(
    ("typed_email", "expected_email"),
    [
        (" Ana@Example.com ", "ana@example.com"),
        ("ana@example.com. ", "ana@example.com"),
        ("ana@example。com", "ana@example.com"),
        ("o’brien@example.com", "o'brien@example.com"),
        ("ana@Müller.example", "ana@müller.example"),
    ],
)
def test_mails_the_normalized_address(request_code, mailoutbox, typed_email, expected_email):
    response = request_code(typed_email)

    assert response.status_code == 204
    assert [mail.to for mail in mailoutbox] == [[expected_email]]


@pytest.mark.parametrize("language", LangCode.values)
def test_subject_and_body_hold_the_same_code(receive_code, mailoutbox, language):
    code = receive_code(language=language)

    assert code in mailoutbox[0].body.splitlines()


def test_mail_is_in_the_requested_language(receive_code, mailoutbox):
    code = receive_code(language="nl")

    assert mailoutbox[0].subject == f"{code} is je inlogcode voor Tolka"


def test_code_is_not_stored_in_plain_text(receive_code):
    code = receive_code()

    assert code not in SignInCode.objects.values_list().get()


def test_creates_no_user(request_code):
    request_code()

    assert not User.objects.exists()


def test_response_does_not_reveal_whether_an_account_exists(request_code, user):
    known_response = request_code(user.email)
    unknown_response = request_code("unknown@example.com")

    assert known_response.status_code == unknown_response.status_code
    assert known_response.serialize() == unknown_response.serialize()


@pytest.mark.parametrize(
    "email",
    [
        None,
        "",
        "ana",
        "ana@example.com\nBcc: bob@example.com",
        "a" * 250 + "@example.com",
        "ırem@example.com",
        "ana@example.com”",
        "ana@example.com\ufffc",
        f"ana@{'ü' * 60}.example",
    ],
)
def test_rejects_invalid_email(request_code, email):
    assert get_error(request_code(email)) == (400, "invalid_request")


def test_ignores_a_revoked_bearer_token(request_code):
    assert request_code(headers={"Authorization": "Bearer revoked"}).status_code == 204


def test_limits_requests_per_email_across_addresses(request_code, mailoutbox):
    for index in range(CODE_REQUESTS_PER_EMAIL.max_count):
        request_code(REMOTE_ADDR=f"192.0.2.{index}")

    response = request_code("ANA@example.com")

    assert get_error(response) == (429, "rate_limited")
    assert len(mailoutbox) == CODE_REQUESTS_PER_EMAIL.max_count


@pytest.mark.usefixtures("one_request_per_address")
class TestAddressLimit:
    def test_applies_across_emails(self, request_code):
        request_code("ana@example.com")

        assert get_error(request_code("bob@example.com")) == (429, "rate_limited")

    def test_states_when_to_retry(self, request_code):
        request_code()

        response = request_code()

        assert 0 < int(response["Retry-After"]) <= CODE_REQUESTS_PER_ADDRESS.window.total_seconds()

    def test_ignores_forwarded_header_without_a_proxy(self, request_code):
        request_code(headers={"X-Forwarded-For": "192.0.2.1"})

        assert request_code(headers={"X-Forwarded-For": "192.0.2.2"}).status_code == 429

    def test_uses_the_address_that_the_proxy_appended(self, request_code, settings):
        settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
        request_code(headers={"X-Forwarded-For": "192.0.2.1"})

        assert request_code(headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"}).status_code == 204


def test_accepts_an_allowed_domain(request_code, settings):
    settings.ALLOWED_EMAIL_DOMAINS = ["example.com"]

    assert request_code("ana@EXAMPLE.com").status_code == 204


@pytest.mark.parametrize("email", ["ana@example.org", "ana@mail.example.com", '"ana@example.com"@example.org'])
def test_rejects_any_other_domain(request_code, settings, email):
    settings.ALLOWED_EMAIL_DOMAINS = ["example.com"]

    assert get_error(request_code(email)) == (403, "email_domain_not_allowed")


@pytest.mark.parametrize("error", [TimeoutError(), SMTPRecipientsRefused({})])
def test_reports_failed_delivery(request_code, monkeypatch, error):
    monkeypatch.setattr("accounts.mail.send_mail", Mock(side_effect=error))

    assert get_error(request_code()) == (503, "email_not_sent")


def test_failed_delivery_keeps_the_previous_code(request_code, receive_code, verify_code, monkeypatch):
    code = receive_code()
    monkeypatch.setattr("accounts.mail.send_mail", Mock(side_effect=TimeoutError))

    request_code()

    assert verify_code(code).status_code == 200
