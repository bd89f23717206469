import re
from unittest.mock import Mock

import pytest
from rest_framework.test import APIClient

EMAIL = "ana@example.com"


@pytest.fixture
def request_code(db):
    def post_email(email=EMAIL, language="en", **extra):
        return APIClient().post("/auth/request-code", {"email": email, "language": language}, **extra)

    return post_email


@pytest.fixture
def receive_code(request_code, mailoutbox):
    def read_mailed_code(email=EMAIL, language="en"):
        request_code(email, language)
        return re.search(r"\b[0-9]{6}\b", mailoutbox[-1].subject).group()

    return read_mailed_code


@pytest.fixture
def verify_code(db):
    return lambda code, email=EMAIL: APIClient().post("/auth/verify", {"email": email, "code": code})


@pytest.fixture
def connect_receiver(request):
    """Return a function that connects a Mock to a signal until the test ends."""

    def connect_mock(signal):
        receiver = Mock()
        signal.connect(receiver)
        request.addfinalizer(lambda: signal.disconnect(receiver))
        return receiver

    return connect_mock
