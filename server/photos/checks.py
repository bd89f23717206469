from django.core import checks
from django.core.exceptions import ImproperlyConfigured


@checks.register(deploy=True)
def check_tesseract_installation(**kwargs: object) -> list[checks.CheckMessage]:
    # Imported here, so that only this check pays for loading the OCR libraries.
    from engine.ocr.installation import validate_tesseract_installation

    try:
        validate_tesseract_installation()
    except ImproperlyConfigured as error:
        return [checks.Error(str(error), hint="Only a background worker's host needs Tesseract.", id="photos.E001")]
    return []
