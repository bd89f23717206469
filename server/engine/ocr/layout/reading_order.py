"""Orders paragraphs by recursive XY-cut: sections from top to bottom, and their columns from left to right."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass

from engine.ocr.geometry import get_center, get_mean_angle, rotate_point
from engine.ocr.layout.paragraphs import Paragraph

# Boxes are shrunk before they are projected, because perspective slants the gaps between them.
PROJECTED_WIDTH_RATIO = 0.8
VERTICAL_INSET_PER_LINE_HEIGHT = 0.3
MAX_COLUMN_GAP_PER_LINE_HEIGHT = 2.5


@dataclass(frozen=True)
class Region:
    paragraph: Paragraph
    left: float
    right: float
    top: float
    bottom: float
    line_height: float


def build_region(paragraph: Paragraph, page_angle: float) -> Region:
    x, y = rotate_point(get_center(paragraph.box), -page_angle)
    line_height = paragraph.box.h / paragraph.line_count
    half_width = PROJECTED_WIDTH_RATIO * paragraph.box.w / 2
    half_height = paragraph.box.h / 2 - VERTICAL_INSET_PER_LINE_HEIGHT * line_height
    return Region(paragraph, x - half_width, x + half_width, y - half_height, y + half_height, line_height)


def split_at_gaps(regions: Sequence[Region], get_span: Callable[[Region], tuple[float, float]]) -> list[list[Region]]:
    groups: list[list[Region]] = []
    group_end = float("-inf")
    for region in sorted(regions, key=get_span):
        start, end = get_span(region)
        if start > group_end:
            groups.append([])
        groups[-1].append(region)
        group_end = max(group_end, end)
    return groups


def split_columns(regions: Sequence[Region]) -> list[list[Region]]:
    return split_at_gaps(regions, lambda region: (region.left, region.right))


def continues_columns(section: Sequence[Region], band: Sequence[Region]) -> bool:
    if len(split_columns(section)) == 1 or len(split_columns([*section, *band])) == 1:
        return False
    gap = band[0].top - max(region.bottom for region in section)
    return len(split_columns(band)) > 1 or gap < MAX_COLUMN_GAP_PER_LINE_HEIGHT * band[0].line_height


def split_sections(regions: Sequence[Region]) -> list[list[Region]]:
    """Split at horizontal gaps, except where the same columns continue below the gap."""
    first_band, *other_bands = split_at_gaps(regions, lambda region: (region.top, region.bottom))
    sections = [first_band]
    for band in other_bands:
        if continues_columns(sections[-1], band):
            sections[-1] += band
        else:
            sections.append(band)
    return sections


def order_regions(regions: Sequence[Region]) -> list[Region]:
    for split_regions in (split_sections, split_columns):
        groups = split_regions(regions)
        if len(groups) > 1:
            return [region for group in groups for region in order_regions(group)]
    return sorted(regions, key=lambda region: region.top)


def order_paragraphs(paragraphs: Sequence[Paragraph]) -> list[Paragraph]:
    if not paragraphs:
        return []
    page_angle = get_mean_angle([paragraph.box for paragraph in paragraphs])
    regions = [build_region(paragraph, page_angle) for paragraph in paragraphs]
    return [region.paragraph for region in order_regions(regions)]
