from io import BytesIO

from PIL import Image

from dev.fake_engine import FakeEngine
from dev.french_menu import MENU_IMAGE_PATH, MENU_LINE_BOXES

MENU_BYTES = MENU_IMAGE_PATH.read_bytes()
MENU_IMAGE = Image.open(BytesIO(MENU_BYTES)).convert("RGB")
MENU_LINES = list(MENU_LINE_BOXES)
MENU_OCR_RESULT = FakeEngine().run_ocr(MENU_IMAGE, None)


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()
