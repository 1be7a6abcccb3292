import asyncio
from uuid import uuid4

import pytest

from tests.support.api import parse_error
from tests.support.classroom import create_uploaded_video, create_video, put_video
from tests.support.media import upload_video


async def list_titles(client, **params):
    return [video["title"] for video in await client.get_items("/videos", **params)]


async def test_video_saved_twice_at_once_exists_once(coach):
    video_id = uuid4()

    await asyncio.gather(*(create_video(coach, video_id=video_id) for _ in range(2)))

    assert await list_titles(coach) == ["Knee shield"]


@pytest.mark.parametrize(
    ("link_url", "expected"),
    [
        ("https://cdn.example.com/a.MP4?token=1", "direct_link"),
        ("https://cdn.example.com/a/index.m3u8", "direct_link"),
        ("https://videos.example.com/watch?v=a.mp4", "page_link"),
    ],
)
async def test_link_is_classified_by_its_path(coach, link_url, expected):
    assert (await create_video(coach, linkUrl=link_url))["source"] == expected


@pytest.mark.parametrize(
    "fields",
    [
        {"linkUrl": None},
        {"linkUrl": "javascript:alert(1)"},
        {"linkUrl": "http://cdn.example.com/a.mp4"},
        {"title": "  "},
        {"chapters": [{"startSec": 5, "title": "A"}, {"startSec": 5, "title": "B"}]},
    ],
)
async def test_invalid_video_is_refused(coach, fields):
    assert parse_error(await put_video(coach, **fields)) == (422, "invalid_request")


async def test_chapters_are_sorted_by_start(coach):
    chapters = [{"startSec": 724, "title": "Knee shield"}, {"startSec": 0, "title": "Intro"}]

    video = await create_video(coach, chapters=chapters)

    assert [chapter["title"] for chapter in video["chapters"]] == ["Intro", "Knee shield"]


async def test_chapter_past_the_end_is_not_counted(context, coach):
    chapters = [{"startSec": 0, "title": "Intro"}, {"startSec": 724, "title": "Knee shield"}]
    await create_uploaded_video(context, coach, chapters=chapters)

    [video] = await coach.get_items("/videos")

    assert video["chapterCount"] == 1


@pytest.mark.parametrize(("search", "expected"), [("intro", ["Half guard"]), ("shield", [])])
async def test_search_ignores_a_chapter_past_the_end(context, coach, search, expected):
    chapters = [{"startSec": 0, "title": "Intro"}, {"startSec": 724, "title": "Knee shield"}]
    media = await upload_video(coach)
    await create_video(coach, title="Half guard", mediaId=media["id"], chapters=chapters)

    assert await list_titles(coach, search=search) == expected


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"search": "CLE de"}, ["Clé de bras"]),
        ({"search": "grapevine"}, ["Low mount"]),
        ({"search": "%"}, []),
        ({"system": "mount"}, ["Low mount"]),
        ({"kind": "seminar"}, ["Clé de bras"]),
    ],
)
async def test_library_filters(coach, student, params, expected):
    await create_video(coach, title="Clé de bras", system="armbar", kind="seminar")
    chapters = [{"startSec": 0, "title": "Grapevines"}]
    await create_video(coach, title="Low mount", system="mount", chapters=chapters)

    assert await list_titles(student, **params) == expected


async def test_library_pages_from_newest_to_oldest(coach):
    for title in ("First", "Second", "Third"):
        await create_video(coach, title=title)

    first_page = await coach.get_json("/videos", limit=2)

    assert await list_titles(coach, cursor=first_page["nextCursor"]) == ["First"]
