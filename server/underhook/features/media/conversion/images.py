from pathlib import Path
from uuid import uuid4

from PIL import Image, ImageOps

from underhook.features.media.conversion.output import UnreadableMediaError
from underhook.features.media.file_names import IMAGE_NAME, SOURCE_NAME

IMAGE_FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]
MAX_DECODED_PIXELS = 50_000_000
JPEG_QUALITY = 85


def save_jpeg(image: Image.Image, directory: Path) -> None:
    """Write IMAGE_NAME atomically and without metadata."""
    temporary_path = directory / uuid4().hex
    image.info.clear()
    image.save(temporary_path, "JPEG", quality=JPEG_QUALITY)
    temporary_path.replace(directory / IMAGE_NAME)


def convert_image(directory: Path, max_edge: int) -> None:
    """Convert the source to an upright JPEG whose sides are at most `max_edge` pixels."""
    with (directory / SOURCE_NAME).open("rb") as source:
        try:
            image = Image.open(source, formats=IMAGE_FORMATS)
            image.draft("RGB", (max_edge, max_edge))
            if image.width * image.height > MAX_DECODED_PIXELS:
                raise UnreadableMediaError(f"Image exceeds {MAX_DECODED_PIXELS} pixels")
            upright_image = ImageOps.exif_transpose(image).convert("RGB")
        except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
            raise UnreadableMediaError(f"File is not one of {IMAGE_FORMATS}") from error
    upright_image.thumbnail((max_edge, max_edge))
    save_jpeg(upright_image, directory)
