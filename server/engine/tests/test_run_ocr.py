import pytest
from django.core.exceptions import ImproperlyConfigured
from PIL import Image

from engine.languages import LangCode
from engine.ocr import tesseract


def test_refuses_to_run_with_only_the_english_pack(production_engine, monkeypatch):
    monkeypatch.setattr(tesseract, "list_installed_languages", lambda: {LangCode.EN})

    with pytest.raises(ImproperlyConfigured, match="rus"):
        production_engine.run_ocr(Image.new("RGB", (8, 8)), None)
