import pytest
from django.core.checks import run_checks

from engine.languages import LangCode
from engine.ocr import tesseract


def get_deployment_errors():
    return [message.msg for message in run_checks(include_deployment_checks=True) if message.is_serious()]


def test_deployment_check_passes_with_every_pack(monkeypatch):
    monkeypatch.setattr(tesseract, "list_installed_languages", lambda: set(LangCode))

    assert get_deployment_errors() == []


@pytest.mark.parametrize(("language", "pack"), [(LangCode.HY, "hye"), (LangCode.PL, "pol")])
def test_deployment_check_names_a_missing_pack(monkeypatch, language, pack):
    monkeypatch.setattr(tesseract, "list_installed_languages", lambda: set(LangCode) - {language})

    [message] = get_deployment_errors()

    assert f"['{pack}']" in message


def test_deployment_check_fails_without_tesseract(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))
    tesseract.list_installed_languages.cache_clear()

    [message] = get_deployment_errors()

    assert "tesseract failed" in message
