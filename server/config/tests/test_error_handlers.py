from unittest.mock import Mock

import pytest
from django.db import OperationalError

from config.tests.responses import get_error


def test_unknown_path_is_not_found(anonymous_client):
    assert get_error(anonymous_client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_keeps_its_status(api_client):
    assert get_error(api_client.put("/profile")) == (405, "invalid_request")


@pytest.mark.parametrize(
    "body",
    [b"{", b"[]", b"null", b"\xff", b'{"displayName": "\\ud83d"}', b"[" * 100_000],
    ids=["truncated", "array", "null", "invalid UTF-8", "lone surrogate", "deep nesting"],
)
def test_malformed_json_is_an_invalid_request(api_client, body):
    response = api_client.patch("/profile", body, content_type="application/json")

    assert get_error(response) == (400, "invalid_request")


def test_oversized_json_is_too_large(api_client, settings):
    response = api_client.patch("/profile", {"displayName": "a" * settings.DATA_UPLOAD_MAX_MEMORY_SIZE})

    assert get_error(response) == (413, "request_too_large")


def test_unknown_host_is_an_invalid_request(api_client, settings):
    settings.ALLOWED_HOSTS = ["tolka.example.com"]

    assert get_error(api_client.get("/profile")) == (400, "invalid_request")


def test_lost_database_is_not_reported_as_a_revoked_token(api_client, monkeypatch):
    monkeypatch.setattr("accounts.authentication.resolve_token", Mock(side_effect=OperationalError))

    assert get_error(api_client.get("/profile")) == (503, "service_unavailable")


def test_unhandled_exception_is_a_server_error_without_its_message(api_client, monkeypatch):
    monkeypatch.setattr("accounts.authentication.resolve_token", Mock(side_effect=ValueError("private")))
    api_client.raise_request_exception = False

    response = api_client.get("/profile")

    assert get_error(response) == (500, "server_error")
    assert "private" not in response.text
