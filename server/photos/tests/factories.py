import factory

from dev.french_menu import MENU_HEIGHT_PIXELS, MENU_IMAGE_PATH, MENU_WIDTH_PIXELS
from engine.languages import LangCode
from photos.models import PhotoScan
from photos.tasks import process_scan
from translation.models import SessionType
from translation.tests.factories import SessionFactory


class PhotoScanFactory(factory.django.DjangoModelFactory):
    """A photo of the French menu that no worker has claimed."""

    class Meta:
        model = PhotoScan

    session = factory.SubFactory(SessionFactory, type=SessionType.PHOTO)
    image = factory.django.FileField(from_path=MENU_IMAGE_PATH)
    upright_width = MENU_WIDTH_PIXELS
    upright_height = MENU_HEIGHT_PIXELS
    target_lang = LangCode.EN


def create_processed_scan(**fields):
    scan = PhotoScanFactory(**fields)
    process_scan(scan.id)
    scan.refresh_from_db()
    return scan
