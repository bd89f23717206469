import os
import runpy
from unittest.mock import patch

import pytest
from django.core.exceptions import ImproperlyConfigured
from django.utils.module_loading import import_string

from config.base_settings import CELERY_BEAT_SCHEDULE

REQUIRED_VARIABLES = {
    "SECRET_KEY": "secret",
    "ALLOWED_HOSTS": "tolka.example.com",
    "NUM_PROXIES": "1",
    "DATABASE_URL": "postgresql:///tolka",
    "REDIS_URL": "redis://redis.invalid",
    "MEDIA_ROOT": "/var/lib/tolka/media",
    "EMAIL_URL": "smtp+tls://user:password@smtp.invalid:587",
    "DEFAULT_FROM_EMAIL": "tolka@example.com",
    "LLM_BASE_URL": "http://llm.invalid",
    "LLM_MODEL": "llm",
    "SPEECH_BASE_URL": "http://speech.invalid",
    "SPEECH_MODEL": "speech",
}


def load_production_settings(**overrides):
    with patch.dict(os.environ, {**REQUIRED_VARIABLES, **overrides}, clear=True):
        return runpy.run_module("config.settings")


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_refuses_to_start_without_required_variable(name):
    with pytest.raises(ImproperlyConfigured, match=name):
        load_production_settings(**{name: ""})


@pytest.mark.parametrize(
    ("variables", "setting_name", "expected_value"),
    [
        ({"EMAIL_URL": "smtp+tls://smtp.invalid"}, "EMAIL_USE_TLS", True),
        ({"SECRET_KEY": "$tarts-with-a-dollar"}, "SECRET_KEY", "$tarts-with-a-dollar"),
        ({"ALLOWED_HOSTS": "a.example.com, b.example.com"}, "ALLOWED_HOSTS", ["a.example.com", "b.example.com"]),
        ({"ALLOWED_EMAIL_DOMAINS": "A.example, @b.example"}, "ALLOWED_EMAIL_DOMAINS", ["a.example", "b.example"]),
        ({"ALLOWED_EMAIL_DOMAINS": ""}, "ALLOWED_EMAIL_DOMAINS", []),
        ({"RATE_LIMIT_OVERRIDES": "first=1, second=2"}, "RATE_LIMIT_OVERRIDES", {"first": 1, "second": 2}),
        ({"RATE_LIMIT_OVERRIDES": ""}, "RATE_LIMIT_OVERRIDES", {}),
    ],
)
def test_parses_variable(variables, setting_name, expected_value):
    assert load_production_settings(**variables)[setting_name] == expected_value


@pytest.mark.parametrize("task_name", [entry["task"] for entry in CELERY_BEAT_SCHEDULE.values()])
def test_scheduled_task_exists(task_name):
    assert import_string(task_name).name == task_name
