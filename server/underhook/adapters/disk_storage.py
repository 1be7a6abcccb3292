import asyncio
import shutil
from contextlib import suppress
from pathlib import Path
from typing import BinaryIO
from uuid import UUID


class DiskStorage:
    """One directory per media item. All server processes must share `root_directory`."""

    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory.resolve()

    def get_directory(self, media_id: UUID) -> Path:
        return self.root_directory / str(media_id)

    async def create_file(self, media_id: UUID, name: str) -> None:
        directory = self.get_directory(media_id)
        await asyncio.to_thread(directory.mkdir, parents=True, exist_ok=True)
        await asyncio.to_thread((directory / name).touch)

    async def write_part(self, media_id: UUID, name: str, offset: int, content: BinaryIO) -> None:
        def copy_content() -> None:
            with (self.get_directory(media_id) / name).open("r+b") as file:
                file.seek(offset)
                shutil.copyfileobj(content, file)

        await asyncio.to_thread(copy_content)

    async def delete_file(self, media_id: UUID, name: str) -> None:
        await asyncio.to_thread((self.get_directory(media_id) / name).unlink, missing_ok=True)

    async def delete_directory(self, media_id: UUID) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, self.get_directory(media_id))
