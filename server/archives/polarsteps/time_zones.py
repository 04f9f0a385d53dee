from datetime import datetime, timedelta
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from tzfpy import get_tzs

NAUTICAL_ZONE_PREFIX = "Etc/"
# How far the clocks of a coast or ship plausibly differ from the nautical zone.
MAX_NAUTICAL_DIFFERENCE_MINUTES = 3 * 60


def find_zone(name: str | None) -> ZoneInfo | None:
    try:
        return ZoneInfo(name) if name else None
    except (ZoneInfoNotFoundError, ValueError, OSError):
        return None


def compute_utc_offset_minutes(
    instant: datetime, *, position: tuple[float, float], declared_zone_name: str | None
) -> int:
    """The zone that a step declares can be wrong, so it counts only where its position agrees."""
    lat, lon = position
    zone_names = get_tzs(lon, lat)
    zone = next(filter(None, map(find_zone, zone_names)), None)
    offset_minutes = _get_offset_minutes(instant, zone) if zone else round(lon / 15) * 60

    declared_zone = find_zone(declared_zone_name)
    if declared_zone is None:
        return offset_minutes
    declared_offset_minutes = _get_offset_minutes(instant, declared_zone)
    is_at_sea = zone is None or zone.key.startswith(NAUTICAL_ZONE_PREFIX)
    is_close = abs(declared_offset_minutes - offset_minutes) <= MAX_NAUTICAL_DIFFERENCE_MINUTES
    is_plausible = declared_zone_name in zone_names or (is_at_sea and is_close)
    return declared_offset_minutes if is_plausible else offset_minutes


def _get_offset_minutes(instant: datetime, zone: ZoneInfo) -> int:
    return (instant.astimezone(zone).utcoffset() or timedelta()) // timedelta(minutes=1)
