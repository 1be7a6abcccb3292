"""The IANA time zones, read from the tzdata package."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from underhook.core.text import normalize_search_text


@dataclass(frozen=True)
class TimeZone:
    id: str
    city: str
    country: str | None
    search_text: str
    zone_info: ZoneInfo

    @property
    def utc_offset_min(self) -> int:
        offset = datetime.now(self.zone_info).utcoffset() or timedelta()
        return offset // timedelta(minutes=1)


@cache
def load_time_zone_names() -> frozenset[str]:
    """Read the IANA list. `available_timezones` adds host entries such as "localtime"."""
    return frozenset(files("tzdata").joinpath("zones").read_text().split()) - {"Factory"}


def read_table_rows(file_name: str) -> list[list[str]]:
    text = files("tzdata.zoneinfo").joinpath(file_name).read_text(encoding="utf-8")
    return [line.split("\t") for line in text.splitlines() if not line.startswith("#")]


@cache
def load_time_zones() -> list[TimeZone]:
    """Return the zones ordered by city. Etc/ is omitted, because Etc/GMT+5 means UTC-5."""
    country_by_code = {row[0]: row[1] for row in read_table_rows("iso3166.tab")}
    row_by_name = {row[2]: row for row in read_table_rows("zone.tab")}
    time_zones = []
    for name in load_time_zone_names():
        if name.startswith("Etc/"):
            continue
        country = None
        region_names: list[str] = []
        if name in row_by_name:
            country_code, _coordinates, _name, *region_names = row_by_name[name]
            country = country_by_code[country_code]
        spaced_name = name.replace("_", " ")
        search_terms = [name, spaced_name, country or "", *region_names]
        time_zones.append(
            TimeZone(
                id=name,
                city=spaced_name.split("/")[-1],
                country=country,
                search_text=normalize_search_text(" ".join(search_terms)),
                zone_info=ZoneInfo(name),
            )
        )
    return sorted(time_zones, key=lambda zone: (zone.city, zone.id))


def search_time_zones(search: str) -> list[TimeZone]:
    """Match city, country and region. Aliases such as America/Montreal need a `search`."""
    words = normalize_search_text(search).split()
    if not words:
        return [zone for zone in load_time_zones() if zone.country]
    return [zone for zone in load_time_zones() if all(word in zone.search_text for word in words)]
