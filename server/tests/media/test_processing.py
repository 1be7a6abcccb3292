from datetime import timedelta
from io import BytesIO
from unittest.mock import AsyncMock

import av
import pytest
from av.video.reformatter import ColorPrimaries, ColorTrc
from PIL import Image

from tests.support.classroom import create_uploaded_video
from tests.support.media import download_stream, has_files, process_videos, upload_video
from tests.support.media_files import LOCATION, build_video, get_top_left_color
from underhook.features.media import processing
from underhook.features.media.cleanup import delete_unused_media
from underhook.features.media.file_names import SOURCE_NAME


async def convert_to_stream(context, coach, content):
    video = await create_uploaded_video(context, coach, content)
    stream = await coach.get_json(f"/videos/{video['id']}/stream")
    return await download_stream(coach, stream["url"])


def decode_first_frame(content):
    with av.open(BytesIO(content)) as container:
        return next(container.decode(video=0))


def list_codec_names(content):
    with av.open(BytesIO(content)) as container:
        return [stream.codec_context.name for stream in container.streams]


def list_video_packets(content):
    with av.open(BytesIO(content)) as container:
        return [bytes(packet) for packet in container.demux(video=0) if packet.size]


def corrupt_second_half(content):
    corrupted = bytearray(content)
    with av.open(BytesIO(content)) as container:
        packets = [packet for packet in container.demux(video=0) if packet.size]
    for packet in packets[len(packets) // 2 :]:
        corrupted[packet.pos : packet.pos + packet.size] = b"\xff" * packet.size
    return bytes(corrupted)


async def test_processed_video_has_its_duration(context, coach):
    video = await create_uploaded_video(context, coach)

    assert (video["media"]["status"], video["durationSec"]) == ("ready", 3)


async def test_compatible_video_is_copied_unchanged(context, coach):
    output = await convert_to_stream(context, coach, build_video())

    assert list_video_packets(output) == list_video_packets(build_video())


async def test_other_audio_is_encoded_as_aac(context, coach):
    output = await convert_to_stream(context, coach, build_video(audio_codec="pcm_s16le"))

    assert list_codec_names(output) == ["h264", "aac"]


@pytest.mark.parametrize(
    ("rotation", "expected"),
    [(90, (720, 1280, "blue")), (-90, (720, 1280, "red")), (180, (1280, 720, "blue"))],
)
async def test_rotated_video_becomes_upright(context, coach, rotation, expected):
    output = await convert_to_stream(context, coach, build_video((1920, 1080), rotation))

    frame = decode_first_frame(output)
    assert (frame.width, frame.height, get_top_left_color(frame.to_image())) == expected
    assert frame.rotation == 0


async def test_poster_of_a_rotated_video_is_upright(context, coach):
    video = await create_uploaded_video(context, coach, build_video((1920, 1080), rotation=90))

    poster = Image.open(BytesIO((await coach.get(video["media"]["imageUrl"])).content))
    assert (poster.size, get_top_left_color(poster)) == ((720, 1280), "blue")


async def test_hdr_hevc_becomes_8_bit_h264_in_bt709(context, coach):
    output = await convert_to_stream(context, coach, build_video(is_hdr=True))

    frame = decode_first_frame(output)
    assert list_codec_names(output) == ["h264", "aac"]
    assert frame.format.name == "yuv420p"
    assert (frame.color_primaries, frame.color_trc) == (ColorPrimaries.BT709, ColorTrc.BT709)


@pytest.mark.parametrize("is_hdr", [False, True], ids=["copied", "encoded"])
async def test_location_is_removed(context, coach, is_hdr):
    content = build_video(is_hdr=is_hdr)
    assert LOCATION.encode() in content

    video = await create_uploaded_video(context, coach, content)

    directory = context.services.media_storage.get_directory(video["media"]["id"])
    assert [path for path in directory.iterdir() if LOCATION.encode() in path.read_bytes()] == []


async def test_damaged_video_reports_the_cause(context, coach):
    content = corrupt_second_half(build_video(rotation=90, duration_sec=30))
    media = await upload_video(coach, content=content)

    await process_videos(context)

    media = await coach.get_json(f"/media/{media['id']}")
    assert (media["status"], media["failure"]) == ("failed", "damaged_file")


async def test_job_of_a_cancelled_upload_leaves_no_files(context, coach):
    media = await upload_video(coach)
    await coach.delete(f"/media/{media['id']}")
    await delete_unused_media(context)

    await process_videos(context)

    assert not has_files(context, media["id"])


async def test_video_that_fails_every_attempt_leaves_no_files(context, clock, coach, monkeypatch):
    monkeypatch.setattr(processing, "run_converter", AsyncMock(return_value=1))
    media = await upload_video(coach)

    for _ in range(processing.CONVERT_VIDEO_JOB.max_attempts):
        await process_videos(context)
        clock.shift(timedelta(minutes=2))

    assert (await coach.get_json(f"/media/{media['id']}"))["failure"] == "server_error"
    assert not has_files(context, media["id"])


async def test_retry_deletes_the_source_of_a_converted_video(context, clock, coach, monkeypatch):
    storage = context.services.media_storage
    media = await upload_video(coach)
    with monkeypatch.context() as patch:
        patch.setattr(storage, "delete_file", AsyncMock(side_effect=OSError))
        await process_videos(context)

    clock.shift(timedelta(minutes=2))
    await process_videos(context)

    assert not (storage.get_directory(media["id"]) / SOURCE_NAME).exists()
