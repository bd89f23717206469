import secrets

import pytest
from django.core.checks import run_checks

pytestmark = pytest.mark.integration


def test_deployment_checks_are_clean(settings):
    settings.SECRET_KEY = secrets.token_hex(32)

    assert run_checks(include_deployment_checks=True) == []


def test_plain_http_is_redirected_to_https(anonymous_client):
    assert anonymous_client.get("/profile")["Location"] == "https://testserver/profile"


def test_health_check_works_over_plain_http(anonymous_client):
    assert anonymous_client.get("/health/ready").status_code == 200


def test_development_endpoint_is_unreachable(anonymous_client):
    assert anonymous_client.get("/dev/status", secure=True).status_code == 404
