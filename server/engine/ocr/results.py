from dataclasses import dataclass
from enum import StrEnum

from engine.languages import LangCode


class ImageEdge(StrEnum):
    TOP = "top"
    RIGHT = "right"
    BOTTOM = "bottom"
    LEFT = "left"


@dataclass(frozen=True)
class RotatedBox:
    """A rectangle in pixels with its top-left corner at (x, y) before rotation.

    `angle` rotates it about its centre, in degrees clockwise.
    """

    x: float
    y: float
    w: float
    h: float
    angle: float


@dataclass(frozen=True)
class TextBlock:
    """A heading, paragraph or table row. `background_color` has the form "#rrggbb"."""

    text: str
    box: RotatedBox
    line_count: int
    background_color: str


@dataclass(frozen=True)
class OcrResult:
    """The text of a photo. `blocks` is in reading order, and is empty when there is no text.

    Rotating the input clockwise by `rotation_degrees` (0, 90, 180 or 270) gives the upright image.
    Boxes are in the upright image's coordinates; `cut_off_edges` are edges of the input image.
    `language` is the most probable one, or None when the text has no words.
    """

    blocks: tuple[TextBlock, ...] = ()
    language: LangCode | None = None
    language_confidence: float = 0.0
    candidate_languages: tuple[LangCode, ...] = ()
    rotation_degrees: int = 0
    is_dark: bool = False
    cut_off_edges: tuple[ImageEdge, ...] = ()
