"""The converter process. It takes a media directory, and prints one percentage per line."""

import os
import sys
from pathlib import Path

import av

from underhook.features.media.conversion.output import UnreadableMediaError
from underhook.features.media.conversion.videos import convert_video

DAMAGED_FILE_EXIT_CODE = 65
LOWEST_PRIORITY_NICENESS = 19


def run_command(directory: Path) -> None:
    os.nice(LOWEST_PRIORITY_NICENESS)
    try:
        convert_video(directory, lambda progress_pct: print(progress_pct, flush=True))
    except (UnreadableMediaError, av.InvalidDataError):
        sys.exit(DAMAGED_FILE_EXIT_CODE)


if __name__ == "__main__":
    run_command(Path(sys.argv[1]))
