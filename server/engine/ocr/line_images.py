"""Cuts a line of text out of a photo, and prepares it for a recognizer."""

import cv2
import numpy as np
from cv2.typing import MatLike

from engine.ocr.geometry import expand_box, get_corners
from engine.ocr.results import RotatedBox

LINE_HEIGHT_PIXELS = 64
# The detector's boxes clip Thai and Vietnamese tone marks.
MARGIN_PER_BOX_HEIGHT = 0.1
INK_PERCENTILES = (40, 98)
MIN_INK_LEVEL = 80
MIN_LETTER_HEIGHT_RATIO = 0.2
MIN_CURVED_ASPECT_RATIO = 6
CENTERLINE_DEGREE = 4
CENTERLINE_STEP_PIXELS = 8
CENTERLINE_BLUR_PIXELS = 8
CENTERLINE_WINDOW_GAIN = 3
# Rows with less than this share of the densest row's strokes lie outside the letters' x-height.
MIN_BODY_DENSITY_RATIO = 0.4
MIN_BODY_HEIGHT_PIXELS = 12
LINE_HEIGHT_PER_BODY_HEIGHT = 2.5


def get_aspect_ratio(pixels: MatLike) -> float:
    return float(pixels.shape[1] / pixels.shape[0])


def crop_box(pixels: MatLike, box: RotatedBox) -> MatLike:
    width, height = max(round(box.w), 1), max(round(box.h), 1)
    source = np.array(get_corners(box)[:3], np.float32)
    target = np.array([(0, 0), (width, 0), (width, height)], np.float32)
    transform = cv2.getAffineTransform(source, target)
    return cv2.warpAffine(pixels, transform, (width, height), flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)


def resize_to_line_height(pixels: MatLike) -> MatLike:
    scale = LINE_HEIGHT_PIXELS / pixels.shape[0]
    size = (max(round(pixels.shape[1] * scale), 1), LINE_HEIGHT_PIXELS)
    return cv2.resize(pixels, size, interpolation=cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC)


def get_border(pixels: MatLike) -> MatLike:
    return np.concatenate([pixels[0], pixels[-1], pixels[:, 0], pixels[:, -1]])


def extract_ink(line_image: MatLike) -> MatLike:
    """Return a grayscale image with the text at 255 and the background at 0, whatever their colors and lighting."""
    channel = max(cv2.split(line_image), key=lambda values: float(values.std()))
    kernel_size = line_image.shape[0] | 1
    kernel = np.ones((kernel_size, kernel_size), np.uint8)
    light_ink = cv2.morphologyEx(channel, cv2.MORPH_TOPHAT, kernel)
    dark_ink = cv2.morphologyEx(channel, cv2.MORPH_BLACKHAT, kernel)
    # Text covers less than its background does, most of all along the border.
    ink = min(light_ink, dark_ink, key=lambda values: float(values.mean() + get_border(values).mean()))
    background_level, text_level = np.percentile(ink, INK_PERCENTILES)
    return np.asarray(np.interp(ink, [background_level, text_level + 1], [0, 255]), np.uint8)


def measure_background_color(pixels: MatLike, box: RotatedBox) -> str:
    """Return the color between the letters as "#rrggbb". The border of `box` can lie on the frame of a sign."""
    step = max(int(box.h) // LINE_HEIGHT_PIXELS, 1)
    sample = crop_box(pixels, box)[::step, ::step]
    red, green, blue = np.median(sample[extract_ink(sample) == 0], axis=0).astype(int)
    return f"#{red:02x}{green:02x}{blue:02x}"


def remove_border_ink(ink: MatLike) -> MatLike:
    """Erase shapes that touch the border and miss the center: parts of adjacent lines, and the frame of a sign."""
    _, labels = cv2.connectedComponents((ink > MIN_INK_LEVEL).astype(np.uint8))
    inset = min(ink.shape) // 3
    border_labels = np.setdiff1d(get_border(labels), labels[inset:-inset, inset:-inset])
    mask = cv2.dilate(np.isin(labels, border_labels).astype(np.uint8), np.ones((3, 3), np.uint8))
    return np.where(mask, 0, ink)


def measure_letter_width(line_image: MatLike) -> float:
    """Return the width that letters cover, in line heights. Spaces, dot leaders and dashes do not count."""
    is_ink = remove_border_ink(extract_ink(line_image)) > MIN_INK_LEVEL
    height = len(is_ink)
    ink_heights = (height - is_ink.argmax(axis=0) - is_ink[::-1].argmax(axis=0)) * is_ink.any(axis=0)
    return float(np.count_nonzero(ink_heights > MIN_LETTER_HEIGHT_RATIO * height) / height)


def extract_stroke_edges(line_image: MatLike) -> MatLike:
    """Return the horizontal gradient of the ink, which is high in letters and zero in underlines and rules."""
    return cv2.convertScaleAbs(cv2.Sobel(extract_ink(line_image), cv2.CV_16S, 1, 0, ksize=1))


def trace_centerline(edges: MatLike) -> MatLike:
    """Return the y coordinate, for each column, of the smooth left-to-right path that crosses the most `edges`."""
    height, width = edges.shape
    strips = cv2.resize(edges, (width // CENTERLINE_STEP_PIXELS, height), interpolation=cv2.INTER_AREA)
    # The window keeps the path off the adjacent lines at the top and bottom of the image.
    window = np.minimum(CENTERLINE_WINDOW_GAIN * np.hanning(height), 1)
    totals = cv2.GaussianBlur(strips.T * window, (0, 0), CENTERLINE_BLUR_PIXELS)
    # Dynamic programming: the path moves at most one row between two strips.
    for index in range(1, len(totals)):
        totals[index] += cv2.dilate(totals[index - 1 : index], np.ones((1, 3), np.uint8))[0]
    path = [int(totals[-1].argmax())]
    for strip_totals in totals[-2::-1]:
        first_row = max(path[-1] - 1, 0)
        path.append(first_row + int(strip_totals[first_row : path[-1] + 2].argmax()))
    polynomial = np.polynomial.Polynomial.fit(np.linspace(width, 0, len(path)), path, CENTERLINE_DEGREE)
    return polynomial(np.arange(width))


def straighten_line(line_image: MatLike) -> MatLike:
    """Flatten a line from a curved page, and trim the parts of adjacent lines that its box includes."""
    if get_aspect_ratio(line_image) < MIN_CURVED_ASPECT_RATIO:
        return line_image
    height, width = line_image.shape[:2]
    rows, columns = np.indices((height, width), np.float32)
    rows += trace_centerline(extract_stroke_edges(line_image)) - height / 2
    straight = cv2.remap(line_image, columns, rows, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)
    row_densities = extract_stroke_edges(straight).mean(axis=1)
    empty_rows = np.flatnonzero(row_densities < MIN_BODY_DENSITY_RATIO * row_densities.max())
    top = empty_rows[empty_rows < (height - MIN_BODY_HEIGHT_PIXELS) / 2].max(initial=0)
    bottom = empty_rows[empty_rows > (height + MIN_BODY_HEIGHT_PIXELS) / 2].min(initial=height)
    margin = round((bottom - top) * (LINE_HEIGHT_PER_BODY_HEIGHT - 1) / 2)
    return straight[max(top - margin, 0) : bottom + margin]


def extract_line_image(pixels: MatLike, box: RotatedBox) -> MatLike:
    return straighten_line(resize_to_line_height(crop_box(pixels, expand_box(box, MARGIN_PER_BOX_HEIGHT * box.h))))
