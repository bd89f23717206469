from collections.abc import Callable
from functools import cache

from django.conf import settings
from django.utils.module_loading import import_string

from engine.detection import load_detector
from engine.interface import TranslationEngine


@cache
def get_engine() -> TranslationEngine:
    """Return the process-wide engine, created by the callable that TRANSLATION_ENGINE names.

    Production uses "engine.production.create_production_engine", which reads the settings
    LLM_BASE_URL, LLM_MODEL, SPEECH_BASE_URL and SPEECH_MODEL.
    """
    create_engine: Callable[[], TranslationEngine] = import_string(settings.TRANSLATION_ENGINE)
    return create_engine()


def preload_engine() -> None:
    """Load the language models, which takes seconds, before the first request needs them."""
    get_engine()
    load_detector()
