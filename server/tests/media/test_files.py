from datetime import timedelta
from urllib.parse import urljoin

import pytest

from tests.support.classroom import create_uploaded_video
from tests.support.media import upload_image


@pytest.fixture
async def video(context, coach):
    return await create_uploaded_video(context, coach)


@pytest.fixture
async def stream(coach, video):
    return await coach.get_json(f"/videos/{video['id']}/stream")


async def test_range_request_returns_two_bytes(api, stream):
    segment_url = urljoin(stream["url"], "0.m4s")

    response = await api.anonymous.get(segment_url, headers={"Range": "bytes=0-1"})

    assert (response.status_code, len(response.content)) == (206, 2)


async def test_head_request_returns_the_playlist_type(api, stream):
    response = await api.anonymous.head(stream["url"])

    assert response.headers["content-type"] == "application/vnd.apple.mpegurl"


async def test_stream_url_expires(api, clock, stream):
    clock.shift(stream["expiresInSec"] + 1)

    assert (await api.anonymous.get(stream["url"])).status_code == 403


async def test_poster_token_does_not_open_the_stream(api, video):
    url = video["media"]["imageUrl"].replace("/images/", "/streams/") + "/stream.m3u8"

    assert (await api.anonymous.get(url)).status_code == 403


async def test_token_does_not_open_another_item(api, student):
    first, second = await upload_image(student), await upload_image(student)

    response = await api.anonymous.get(first["imageUrl"].replace(first["id"], second["id"]))

    assert response.status_code == 403


async def test_image_url_expires(api, clock, student):
    media = await upload_image(student)
    clock.shift(timedelta(days=2))

    assert (await api.anonymous.get(media["imageUrl"])).status_code == 403


async def test_member_list_leads_to_a_profile_photo(api, coach, student):
    await student.put("/me/photo", json={"photoId": (await upload_image(student))["id"]})
    [person] = await coach.get_items("/members", search="Alex")
    access = await coach.get_json("/photo-access")

    response = await api.anonymous.get(access["urlPrefix"] + person["photoId"])

    assert response.headers["content-type"] == "image/jpeg"


async def test_photo_prefix_opens_no_other_image(api, coach, student):
    cover = await upload_image(coach, "cover")
    access = await student.get_json("/photo-access")

    assert (await api.anonymous.get(access["urlPrefix"] + cover["id"])).status_code == 404
