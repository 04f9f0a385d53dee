"""The HDR transfer functions of ITU-R BT.2100, in linear light where diffuse white is 1."""

import math
from collections.abc import Sequence

Color = Sequence[float]

# ITU-R BT.2408.
REFERENCE_WHITE_NITS = 203
PQ_PEAK_NITS = 10_000
HLG_PEAK_NITS = 1_000
HLG_SYSTEM_GAMMA = 1.2
BT2020_LUMINANCE_WEIGHTS = (0.2627, 0.6780, 0.0593)
# As in videos.TONE_MAP_FILTERS, only light above this level is compressed.
KNEE = 0.6


def decode_pq(color: Color) -> Color:
    return [_decode_pq_channel(value) * PQ_PEAK_NITS / REFERENCE_WHITE_NITS for value in color]


def decode_hlg(color: Color) -> Color:
    scene_light = [_decode_hlg_channel(value) for value in color]
    luminance = compute_weighted_sum(BT2020_LUMINANCE_WEIGHTS, scene_light)
    gain = math.pow(luminance, HLG_SYSTEM_GAMMA - 1) * HLG_PEAK_NITS / REFERENCE_WHITE_NITS
    return [value * gain for value in scene_light]


def compress_highlight(level: float) -> float:
    """Map the levels from KNEE to infinity onto KNEE to 1."""
    excess, headroom = level - KNEE, 1 - KNEE
    return level if excess <= 0 else KNEE + headroom * excess / (excess + headroom)


def compute_weighted_sum(weights: Color, color: Color) -> float:
    return sum(weight * value for weight, value in zip(weights, color, strict=True))


def _decode_pq_channel(value: float) -> float:
    power = math.pow(value, 1 / 78.84375)
    return math.pow(max(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power), 16384 / 2610)


def _decode_hlg_channel(value: float) -> float:
    if value <= 0.5:
        return value * value / 3
    return (math.exp((value - 0.55991073) / 0.17883277) + 0.28466892) / 12
