from collections import Counter
from datetime import timedelta

from underhook.core.enums import System

TAG_WINDOW = timedelta(days=30)
INACTIVITY_PERIOD = timedelta(days=14)
TOP_SYSTEM_COUNT = 2


def list_top_systems(net_tags: Counter[System]) -> list[System]:
    """List the systems with the highest positive count. Ties follow the order of the enum."""
    positive_systems = [system for system in System if net_tags[system] > 0]
    return sorted(positive_systems, key=lambda system: -net_tags[system])[:TOP_SYSTEM_COUNT]
