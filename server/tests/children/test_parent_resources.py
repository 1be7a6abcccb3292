import asyncio

import pytest

from tests.support.api import parse_json
from tests.support.children import create_parent, put_parent_resources
from tests.support.classroom import create_video, put_video


async def list_resource_titles(client):
    return [video["title"] for video in await client.get_items("/parent-resources")]


@pytest.fixture
async def video(coach):
    return await create_video(coach, title="Tying a belt")


async def test_parent_sees_the_latest_picks_in_order(coach, parent, video):
    second_video = await create_video(coach, title="First tournament")
    await put_parent_resources(coach, video, second_video, await create_video(coach))

    await put_parent_resources(coach, second_video, video)

    assert await list_resource_titles(parent) == ["First tournament", "Tying a belt"]


async def test_duplicate_video_id_is_listed_once(coach, parent, video):
    await put_parent_resources(coach, video, video)

    assert await list_resource_titles(parent) == ["Tying a belt"]


async def test_concurrent_replacements_both_succeed(coach, video):
    responses = await asyncio.gather(
        put_parent_resources(coach, video), put_parent_resources(coach, video)
    )

    assert [response.status_code for response in responses] == [204, 204]


async def test_subscribers_only_video_is_hidden_from_a_parent(coach, parent, video):
    parse_json(await put_parent_resources(coach, video))

    await put_video(coach, video["id"], audience="subscribers")

    assert await list_resource_titles(parent) == []


async def test_free_preview_is_listed_for_a_parent(coach, parent):
    video = await create_video(coach, title="Preview", audience="subscribers", isFreePreview=True)

    await put_parent_resources(coach, video)

    assert await list_resource_titles(parent) == ["Preview"]


async def test_deleted_video_leaves_the_list(coach, parent, video):
    parse_json(await put_parent_resources(coach, video))

    await coach.delete(f"/videos/{video['id']}")

    assert await list_resource_titles(parent) == []


async def test_parent_of_another_gym_sees_no_pick(api, coach, video):
    parse_json(await put_parent_resources(coach, video))

    other_parent = await create_parent(api, await api.create_coach())

    assert await list_resource_titles(other_parent) == []
