import asyncio
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image
from sqlalchemy import select

from tests.support.api import parse_error, parse_json
from tests.support.classroom import put_video
from tests.support.media import (
    post_media,
    post_part,
    put_upload,
    start_upload,
    upload_image,
    upload_video,
)
from tests.support.media_files import build_image, build_video
from underhook.jobs.models import Job

MEGABYTE = 1024**2


async def list_job_kinds(context):
    async with context.database.begin_transaction() as session:
        return list(await session.scalars(select(Job.kind)))


async def download_image(client, media):
    return Image.open(BytesIO((await client.get(media["imageUrl"])).content))


async def test_restarted_upload_resumes_after_the_stored_parts(student):
    media = await start_upload(student, 1000)
    await post_part(student, media["id"], 0, bytes(400))

    resumed = await start_upload(student, 1000, media_id=media["id"])

    assert (resumed["status"], resumed["receivedBytes"]) == ("uploading", 400)


async def test_last_part_sent_twice_at_once_queues_one_job(context, student):
    content = build_video()
    media = await start_upload(student, len(content))
    await post_part(student, media["id"], 0, content[:400])

    responses = await asyncio.gather(
        *(post_part(student, media["id"], 400, content[400:]) for _ in range(2))
    )

    assert [parse_json(response)["status"] for response in responses] == ["processing"] * 2
    assert await list_job_kinds(context) == ["convert_video"]


async def test_whole_file_sent_twice_with_one_id_queues_one_job(context, student):
    url = f"/media?purpose=clip&id={uuid4()}"

    await student.post(url, files={"file": build_video()})
    await student.post(url, files={"file": build_video()})

    assert await list_job_kinds(context) == ["convert_video"]


async def test_late_duplicate_part_changes_nothing(student):
    media = await start_upload(student, 1000)
    await post_part(student, media["id"], 0, bytes(400))
    await post_part(student, media["id"], 400, bytes(400))

    response = await post_part(student, media["id"], 0, bytes(400))

    assert parse_json(response)["receivedBytes"] == 800


@pytest.mark.parametrize(("offset", "size_bytes"), [(1, 10), (0, 1001)])
async def test_part_that_does_not_continue_the_upload_is_refused(student, offset, size_bytes):
    media = await start_upload(student, 1000)

    response = await post_part(student, media["id"], offset, bytes(size_bytes))

    assert parse_error(response) == (409, "media_offset_mismatch")


async def test_part_may_exceed_the_default_body_limit(student):
    media = await start_upload(student, 100 * MEGABYTE)

    response = await post_part(student, media["id"], 0, bytes(8 * MEGABYTE))

    assert parse_json(response)["receivedBytes"] == 8 * MEGABYTE


@pytest.mark.parametrize(
    ("role", "purpose", "max_bytes"),
    [
        ("coach", "library_video", 8192 * MEGABYTE),
        ("student", "clip", 500 * MEGABYTE),
        ("student", "avatar", 20 * MEGABYTE),
    ],
)
async def test_size_limit_applies_before_any_part(coach, student, role, purpose, max_bytes):
    client = coach if role == "coach" else student
    await start_upload(client, max_bytes, purpose=purpose)

    response = await put_upload(client, max_bytes + 1, purpose)

    assert parse_error(response) == (413, "media_too_large")


async def test_concurrent_uploads_cannot_exceed_the_gym_quota(context, coach, monkeypatch):
    monkeypatch.setattr(context.settings, "gym_storage_quota_gb", 1)

    responses = await asyncio.gather(*(put_upload(coach, 600 * MEGABYTE) for _ in range(2)))

    errors = [parse_error(response) for response in responses if response.is_error]
    assert errors == [(413, "media_quota_exceeded")]


@pytest.mark.parametrize("purpose", ["library_video", "cover"])
async def test_student_cannot_upload_coach_media(student, purpose):
    assert parse_error(await put_upload(student, 1000, purpose)) == (403, "forbidden")


@pytest.mark.parametrize(
    "content",
    [b"Notes from Tuesday", build_image(), b"ffconcat version 1.0\nfile source\n"],
    ids=["text", "image", "playlist"],
)
async def test_other_file_named_like_a_video_is_refused(student, content):
    response = await post_media(student, "clip", content, "clip.mp4")

    assert parse_error(response) == (422, "media_not_a_video")


async def test_text_file_named_like_an_image_is_refused(student):
    response = await post_media(student, "avatar", b"Notes from Tuesday", "photo.jpg")

    assert parse_error(response) == (422, "media_not_an_image")


async def test_long_encode_gets_its_own_job_kind(context, coach):
    await upload_video(coach, content=build_video(rotation=90, duration_sec=200))

    assert await list_job_kinds(context) == ["encode_long_video"]


async def test_photo_is_scaled_down_and_upright(student):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    media = await upload_image(student, content=build_image((2000, 1000), exif=exif))

    assert (await download_image(student, media)).size == (256, 512)


async def test_photo_loses_its_location(student):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    media = await upload_image(student, content=build_image(exif=exif))

    assert dict((await download_image(student, media)).getexif()) == {}


async def test_unfinished_upload_cannot_be_attached(coach):
    media = await start_upload(coach, 1000, purpose="library_video")

    assert parse_error(await put_video(coach, mediaId=media["id"])) == (409, "media_not_ready")


async def test_media_of_another_coach_cannot_be_attached(api, coach):
    media = await upload_video(await api.create_coach("Diego Silva"))

    assert parse_error(await put_video(coach, mediaId=media["id"])) == (404, "not_found")


async def test_media_with_another_purpose_cannot_be_attached(coach):
    media = await upload_image(coach, "cover")

    assert parse_error(await put_video(coach, mediaId=media["id"])) == (404, "not_found")
