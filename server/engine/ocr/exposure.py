import numpy as np
from PIL.Image import Image

# A high percentile, so that light text on a black background does not count as underexposure.
HIGHLIGHT_PERCENTILE = 99.5
MIN_HIGHLIGHT_LUMINANCE = 70


def is_dark(image: Image) -> bool:
    return bool(np.percentile(np.asarray(image.convert("L")), HIGHLIGHT_PERCENTILE) < MIN_HIGHLIGHT_LUMINANCE)
