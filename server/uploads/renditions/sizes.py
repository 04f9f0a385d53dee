PREVIEW_LONG_EDGE = 1600
THUMBNAIL_LONG_EDGE = 720
ICON_EDGE = 160


def fit_size(size: tuple[int, int], max_long_edge: int) -> tuple[int, int]:
    """Scale `size` down, never up, keeping its aspect ratio."""
    scale = min(1, max_long_edge / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))
