from datetime import timedelta

import pytest
from sqlalchemy import delete

from tests.support.classroom import create_video
from tests.support.media import has_files, start_upload, upload_image, upload_video
from underhook.features.accounts.models import User
from underhook.features.media.cleanup import delete_unused_media


@pytest.fixture
async def video(coach):
    return await create_video(coach, mediaId=(await upload_video(coach))["id"])


@pytest.mark.parametrize(("idle_days", "expected"), [(2, True), (4, False)])
async def test_abandoned_upload_is_kept_for_three_days(
    context, clock, student, idle_days, expected
):
    media = await start_upload(student, 1000)
    clock.shift(timedelta(days=idle_days))

    await delete_unused_media(context)

    assert has_files(context, media["id"]) is expected


async def test_referenced_media_survives_cancellation(context, coach, video):
    await coach.delete(f"/media/{video['media']['id']}")

    await delete_unused_media(context)

    assert has_files(context, video["media"]["id"])


async def test_deleted_video_loses_its_files(context, coach, video):
    await coach.delete(f"/videos/{video['id']}")

    await delete_unused_media(context)

    assert not has_files(context, video["media"]["id"])


async def test_removed_photo_loses_its_files(context, student):
    photo = await upload_image(student)
    await student.put("/me/photo", json={"photoId": photo["id"]})
    await student.put("/me/photo", json={"photoId": None})

    await delete_unused_media(context)

    assert not has_files(context, photo["id"])


async def test_deleted_user_loses_attached_and_draft_files(context, coach, video):
    draft = await start_upload(coach, 1000)
    async with context.database.begin_transaction() as session:
        await session.execute(delete(User).where(User.id == coach.id))

    await delete_unused_media(context)

    assert not has_files(context, video["media"]["id"])
    assert not has_files(context, draft["id"])
