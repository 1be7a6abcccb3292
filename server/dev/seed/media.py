"""Ready media items, written straight to storage because real encodes would take minutes."""

from fractions import Fraction
from pathlib import Path
from typing import Any
from uuid import uuid4

import av
from av.container import OutputContainer
from PIL import Image
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.artwork import draw_mat_artwork, draw_title_card
from underhook.core.services import MediaStorage
from underhook.features.accounts.models import User
from underhook.features.media.conversion.images import save_jpeg
from underhook.features.media.conversion.output import read_output_info
from underhook.features.media.conversion.videos import open_hls_output
from underhook.features.media.models import Media, MediaPurpose
from underhook.features.media.processing import mark_ready

FRAME_SIZE = (640, 360)
# At one frame per second, this is also the length of a segment in seconds.
GOP_FRAME_COUNT = 30
ENCODER_OPTIONS = {"preset": "ultrafast", "tune": "zerolatency", "qp": "24", "threads": "1"}


def mux_packet_at(
    output: OutputContainer, packet: "av.Packet[Any]", index: int, duration_sec: Fraction
) -> None:
    """Write `packet` as number `index` of a stream whose packets each last `duration_sec`."""
    packet.time_base = duration_sec
    packet.pts = packet.dts = index
    packet.duration = 1
    output.mux(packet)


def write_slideshow(
    directory: Path, card_by_start_sec: dict[int, Image.Image], duration_sec: int
) -> None:
    """Write HLS by encoding one group of pictures per card and repeating its packets."""
    end_secs = [*list(card_by_start_sec)[1:], duration_sec]
    with open_hls_output(directory) as output:
        stream = output.add_stream("libx264", 1, ENCODER_OPTIONS)
        stream.codec_context.width, stream.codec_context.height = FRAME_SIZE
        stream.codec_context.gop_size = GOP_FRAME_COUNT
        for (start_sec, card), end_sec in zip(card_by_start_sec.items(), end_secs, strict=True):
            frame = av.VideoFrame.from_image(card).reformat(format="yuv420p")
            packets = []
            for _ in range(GOP_FRAME_COUNT):
                frame.pts = None
                packets += stream.encode(frame)
            for time_sec in range(start_sec, end_sec):
                packet = packets[(time_sec - start_sec) % GOP_FRAME_COUNT]
                mux_packet_at(output, packet, time_sec, Fraction(1))


async def create_media(
    session: AsyncSession,
    storage: MediaStorage,
    owner: User,
    purpose: MediaPurpose,
    image: Image.Image,
    card_by_start_sec: dict[int, Image.Image] | None = None,
    duration_sec: int = 0,
) -> Media:
    """Store `image`, or with `card_by_start_sec` a video that has `image` as its poster."""
    media = Media(id=uuid4(), owner_id=owner.id, gym_id=owner.gym_id, purpose=purpose)
    directory = storage.get_directory(media.id)
    directory.mkdir(parents=True)
    save_jpeg(image, directory)
    if card_by_start_sec:
        write_slideshow(directory, card_by_start_sec, duration_sec)
    mark_ready(media, read_output_info(directory))
    session.add(media)
    await session.flush()
    return media


async def create_clip(
    session: AsyncSession, storage: MediaStorage, owner: User, title: str, hue: int
) -> Media:
    """Store a 20-second video for a post or a challenge entry."""
    artwork = draw_mat_artwork(hue, FRAME_SIZE)
    cards = {0: draw_title_card(artwork, owner.display_name, title)}
    return await create_media(session, storage, owner, MediaPurpose.CLIP, artwork, cards, 20)
