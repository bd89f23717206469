from django.core.exceptions import ImproperlyConfigured

from engine.errors import EngineUnavailableError
from engine.languages import LangCode
from engine.ocr import tesseract
from engine.ocr.diacritics import DIACRITIC_LANGUAGES
from engine.ocr.scripts import SCRIPT_PATTERNS

REQUIRED_LANGUAGES = {LangCode.EN, *SCRIPT_PATTERNS, *DIACRITIC_LANGUAGES}


def validate_tesseract_installation() -> None:
    """Without its pack, a script is omitted or misread with no error, so production requires every pack."""
    try:
        missing_languages = REQUIRED_LANGUAGES - tesseract.list_installed_languages()
    except EngineUnavailableError as error:
        raise ImproperlyConfigured(f"{error}; see docs/engine.md") from error
    if missing_packs := sorted(tesseract.PACKS[language] for language in missing_languages):
        raise ImproperlyConfigured(f"Tesseract lacks the language packs {missing_packs}; see docs/engine.md")
