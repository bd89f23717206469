from unittest.mock import Mock

import pytest
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory
from accounts.tokens import issue_token
from engine.interface import TranslationEngine
from engine.loader import get_engine


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def create_api_client(db):
    """Return a function that signs a user in on a new device."""
    return lambda user: APIClient(headers={"Authorization": f"Bearer {issue_token(user)}"})


@pytest.fixture
def api_client(create_api_client, user):
    return create_api_client(user)


@pytest.fixture
def engine(monkeypatch):
    """Return the engine with each method wrapped in a Mock, to inspect its calls or to replace its result."""
    engine = get_engine()
    for name in vars(TranslationEngine):
        if not name.startswith("_"):
            monkeypatch.setitem(vars(engine), name, Mock(wraps=getattr(engine, name)))
    return engine
