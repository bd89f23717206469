from io import BytesIO
from typing import IO

from PIL import Image, ImageOps, UnidentifiedImageError

from photos.errors import ImageTooLargeError, ImageUnreadableError, ImageUnsupportedError
from photos.models import PhotoScan

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_UPLOAD_PIXELS = 25_000_000
MAX_SIDE_PIXELS = 2000
JPEG_QUALITY = 92


def decode_upload(file: IO[bytes]) -> Image.Image:
    """Return an RGB image within MAX_SIDE_PIXELS, with its EXIF orientation applied and no metadata."""
    try:
        image = Image.open(file, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_UPLOAD_PIXELS:
            raise Image.DecompressionBombError
        rgb_image = convert_to_rgb(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"image exceeds {MAX_UPLOAD_PIXELS=}") from error
    except UnidentifiedImageError as error:
        raise ImageUnsupportedError(f"image is in none of {ACCEPTED_FORMATS=}") from error
    except Exception as error:
        # Pillow has no common base class for malformed input: corrupt EXIF data can raise an IndexError.
        raise ImageUnreadableError(f"image is truncated or malformed: {type(error).__name__}") from error
    rgb_image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS), Image.Resampling.LANCZOS)
    return rgb_image


def convert_to_rgb(image: Image.Image) -> Image.Image:
    """Copy the pixels to a new image, which has no metadata. Transparent areas contrast with the rest."""
    if image.mode == "I;16":
        # Pillow clips 16-bit samples to 255 instead of scaling them.
        image = image.point(lambda sample: sample / 256).convert("L")
    rgba_image = image.convert("RGBA")
    alpha = rgba_image.getchannel("A")
    has_dark_pixels = any(rgba_image.convert("L").histogram(alpha)[:128])
    rgb_image = Image.new("RGB", image.size, "white" if has_dark_pixels else "black")
    rgb_image.paste(rgba_image, mask=alpha)
    return rgb_image


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def load_image(scan: PhotoScan) -> Image.Image:
    with scan.image.open() as file:
        return Image.open(file).convert("RGB")


def read_upright_jpeg(scan: PhotoScan) -> bytes:
    if scan.rotation_degrees:
        return encode_jpeg(load_image(scan).rotate(-scan.rotation_degrees, expand=True))
    with scan.image.open() as file:
        return bytes(file.read())
