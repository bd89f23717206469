from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image

from config.errors import ApiError
from config.tests.responses import get_error
from photos.images import decode_upload
from photos.models import PhotoScan
from photos.tests.samples import MENU_BYTES, MENU_IMAGE, encode_image

THUMBNAIL = MENU_IMAGE.resize((9, 12))
HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"
SENSOR_IMAGE_BY_ORIENTATION = {
    1: THUMBNAIL,
    2: THUMBNAIL.transpose(Image.Transpose.FLIP_LEFT_RIGHT),
    3: THUMBNAIL.transpose(Image.Transpose.ROTATE_180),
    4: THUMBNAIL.transpose(Image.Transpose.FLIP_TOP_BOTTOM),
    5: THUMBNAIL.transpose(Image.Transpose.TRANSPOSE),
    6: THUMBNAIL.transpose(Image.Transpose.ROTATE_90),
    7: THUMBNAIL.transpose(Image.Transpose.TRANSVERSE),
    8: THUMBNAIL.transpose(Image.Transpose.ROTATE_270),
}


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 5.0, 26.0), ExifTags.GPS.GPSMapDatum: "Utrecht"}
    return exif


def decode_png(image, **options):
    return decode_upload(BytesIO(encode_image(image, "PNG", **options)))


@pytest.mark.parametrize("orientation", SENSOR_IMAGE_BY_ORIENTATION)
def test_exif_orientation_is_applied(orientation):
    image = decode_png(SENSOR_IMAGE_BY_ORIENTATION[orientation], exif=build_exif(orientation))

    assert image.tobytes() == THUMBNAIL.tobytes()


def test_long_side_is_reduced_to_2000_pixels():
    assert decode_png(Image.new("L", (4000, 1000))).size == (2000, 500)


@pytest.mark.parametrize(("text_color", "expected_background"), [("black", (255, 255, 255)), ("white", (0, 0, 0))])
def test_transparent_background_contrasts_with_text(text_color, expected_background):
    image = Image.new("RGBA", (8, 8))
    image.paste(text_color, (2, 2, 6, 6))

    assert decode_png(image).getpixel((0, 0)) == expected_background


def test_16_bit_samples_are_scaled():
    assert decode_png(Image.new("I;16", (8, 8), 0x4000)).getpixel((0, 0)) == (64, 64, 64)


def test_stored_image_has_no_location_data(post_scan):
    post_scan(encode_image(MENU_IMAGE, exif=build_exif(), xmp=b"Utrecht", comment="Utrecht"))

    with PhotoScan.objects.get().image.open() as file:
        assert b"Utrecht" not in file.read()
        assert not Image.open(file).getexif()


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(HEIC_HEADER, "image_unsupported", id="heic"),
        pytest.param(b"", "image_unsupported", id="empty"),
        pytest.param(MENU_BYTES[: len(MENU_BYTES) // 2], "image_unreadable", id="truncated"),
        pytest.param(encode_image(Image.new("1", (5001, 5000)), "PNG"), "image_too_large", id="over 25 megapixels"),
    ],
)
def test_unusable_image_is_refused_with_its_cause(post_scan, content, expected_code):
    assert get_error(post_scan(content)) == (422, expected_code)


@pytest.mark.filterwarnings("ignore:::PIL")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@settings(derandomize=True, deadline=None, max_examples=300)
@given(data=st.data())
def test_corrupted_image_is_decoded_or_refused(image_format, data):
    content = bytearray(encode_image(THUMBNAIL, image_format, exif=build_exif(orientation=6)))
    content[data.draw(st.integers(0, len(content) - 1))] = data.draw(st.integers(0, 255))

    with suppress(ApiError):
        assert decode_upload(BytesIO(content)).mode == "RGB"
