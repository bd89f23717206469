"""The demo photo of a French menu, and the text blocks that it contains."""

from pathlib import Path

from engine.ocr.results import RotatedBox, TextBlock

MENU_IMAGE_PATH = Path(__file__).parent / "demo_data" / "french-menu.jpg"
MENU_WIDTH_PIXELS = 900
MENU_HEIGHT_PIXELS = 1200
MENU_ANGLE_DEGREES = -2.0
MENU_BACKGROUND_COLOR = "#f4ecda"
MENU_LINE_BOXES = {
    "Menu du jour": (244, 250, 390, 76),
    "Soupe à l'oignon 9 €": (110, 366, 666, 58),
    "Confit de canard 21 €": (114, 471, 666, 58),
    "Moules-frites 18 €": (117, 576, 666, 58),
    "Bœuf bourguignon 24 €": (121, 681, 666, 58),
    "Tarte aux pommes 8 €": (125, 786, 666, 58),
    "Mousse au chocolat 7 €": (128, 891, 666, 58),
}


def build_menu_blocks(image_width: int, image_height: int) -> tuple[TextBlock, ...]:
    scale_x = image_width / MENU_WIDTH_PIXELS
    scale_y = image_height / MENU_HEIGHT_PIXELS
    return tuple(
        TextBlock(
            text=text,
            box=RotatedBox(x * scale_x, y * scale_y, w * scale_x, h * scale_y, MENU_ANGLE_DEGREES),
            line_count=1,
            background_color=MENU_BACKGROUND_COLOR,
        )
        for text, (x, y, w, h) in MENU_LINE_BOXES.items()
    )
