from urllib.parse import urlsplit

from underhook.features.library.schemas import VideoSource

DIRECT_LINK_SUFFIXES = (".mp4", ".m4v", ".mov", ".m3u8")
WATCHED_RATIO = 0.9
END_MARGIN_SEC = 10


def classify_source(link_url: str | None) -> VideoSource:
    if link_url is None:
        return VideoSource.UPLOAD
    is_direct = urlsplit(link_url).path.lower().endswith(DIRECT_LINK_SUFFIXES)
    return VideoSource.DIRECT_LINK if is_direct else VideoSource.PAGE_LINK


def is_watched(position_sec: int, duration_sec: int) -> bool:
    return position_sec >= duration_sec * WATCHED_RATIO


def calculate_resume_position(position_sec: int, duration_sec: int) -> int:
    is_near_end = duration_sec - position_sec <= END_MARGIN_SEC
    return 0 if is_near_end and is_watched(position_sec, duration_sec) else position_sec
