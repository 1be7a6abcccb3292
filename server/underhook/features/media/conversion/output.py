import re
from dataclasses import dataclass
from pathlib import Path

from PIL import Image

from underhook.features.media.file_names import IMAGE_NAME, PLAYLIST_NAME

SEGMENT_DURATION_PATTERN = re.compile(r"#EXTINF:([0-9.]+)")


class UnreadableMediaError(Exception):
    pass


@dataclass(frozen=True)
class OutputInfo:
    size_bytes: int
    width: int
    height: int
    duration_sec: int | None


def read_playlist_duration_sec(playlist_path: Path) -> int:
    durations = SEGMENT_DURATION_PATTERN.findall(playlist_path.read_text())
    return max(1, round(sum(map(float, durations))))


def read_output_info(directory: Path) -> OutputInfo:
    with Image.open(directory / IMAGE_NAME) as image:
        width, height = image.size
    playlist_path = directory / PLAYLIST_NAME
    return OutputInfo(
        # The source and temporary files have no extension.
        size_bytes=sum(path.stat().st_size for path in directory.glob("*.*")),
        width=width,
        height=height,
        duration_sec=read_playlist_duration_sec(playlist_path) if playlist_path.exists() else None,
    )
