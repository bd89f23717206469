from PIL import Image

from engine.ocr.exposure import is_dark


def test_underexposed_page_is_dark():
    assert is_dark(Image.new("RGB", (100, 100), (40, 38, 30)))


def test_white_text_on_black_is_not_dark():
    image = Image.new("RGB", (100, 100), "black")
    image.paste("white", (20, 48, 80, 51))

    assert not is_dark(image)
