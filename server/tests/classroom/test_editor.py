from uuid import uuid4

import pytest

from tests.support.api import parse_error
from tests.support.classroom import (
    create_item,
    create_label,
    create_video,
    get_classroom,
    list_item_titles,
    put_item,
    update_classroom,
)
from tests.support.media import upload_image

LABEL_KINDS = ["tabs", "categories"]


@pytest.fixture
async def tab(coach):
    return await create_label(coach, "Guard")


async def list_label_names(coach, kind):
    return [label["name"] for label in (await get_classroom(coach, coach))[kind]]


async def test_cover_is_visible_without_access(coach, student):
    await update_classroom(coach, coverId=(await upload_image(coach, "cover"))["id"])

    response = await student.get((await get_classroom(student, coach))["coverUrl"])

    assert response.headers["content-type"] == "image/jpeg"


@pytest.mark.parametrize("kind", LABEL_KINDS)
async def test_reordering_puts_omitted_labels_last(coach, kind):
    first, second = await create_label(coach, "A", kind), await create_label(coach, "B", kind)

    await coach.put(f"/classroom/labels/{kind}", json={"ids": [second["id"], first["id"]]})

    assert (await list_label_names(coach, kind))[:2] == ["B", "A"]


async def test_twenty_first_tab_is_refused(coach):
    for index in range(19):
        await create_label(coach, f"Tab {index}")

    response = await coach.put(f"/classroom/labels/tabs/{uuid4()}", json={"name": "One more"})

    assert parse_error(response) == (409, "list_full")


async def test_renamed_tab_keeps_its_items(coach, tab):
    await create_item(coach, tab, title="Knee shield")

    await coach.put(f"/classroom/labels/tabs/{tab['id']}", json={"name": "Bottom game"})

    assert await list_label_names(coach, "tabs") == ["Lessons", "Bottom game"]
    assert await list_item_titles(coach, coach, tabId=tab["id"]) == ["Knee shield"]


async def test_deleted_tab_moves_its_items_to_the_end_of_the_first_tab(coach, tab):
    await create_item(coach, tab, title="B")
    await create_item(coach, tab, title="C")
    await create_item(coach, title="A")

    await coach.delete(f"/classroom/labels/tabs/{tab['id']}")

    assert await list_item_titles(coach, coach) == ["A", "B", "C"]


async def test_only_tab_cannot_be_deleted(coach):
    [tab] = (await get_classroom(coach, coach))["tabs"]

    response = await coach.delete(f"/classroom/labels/tabs/{tab['id']}")

    assert parse_error(response) == (409, "last_classroom_tab")


@pytest.mark.parametrize(
    ("moved_title", "before_title", "expected"),
    [("C", "A", "CAB"), ("A", "C", "BAC"), ("B", "B", "ABC"), ("A", None, "ABC")],
)
async def test_item_moves_before_another(coach, tab, moved_title, before_title, expected):
    videos = {title: await create_item(coach, tab, title=title) for title in "ABC"}
    before_video_id = videos[before_title]["id"] if before_title else None

    await put_item(coach, videos[moved_title], tab, beforeVideoId=before_video_id)

    assert await list_item_titles(coach, coach) == list(expected)


async def test_item_moved_to_another_tab_goes_last(coach, tab):
    video = await create_item(coach, title="Moved")
    await create_item(coach, tab, title="Existing")

    await put_item(coach, video, tab)

    assert await list_item_titles(coach, coach, tabId=tab["id"]) == ["Existing", "Moved"]


async def test_removed_item_stays_in_the_library(coach):
    video = await create_item(coach)

    await coach.delete(f"/classroom/items/{video['id']}")

    assert await list_item_titles(coach, coach) == []
    assert len(await coach.get_items("/videos")) == 1


async def test_tab_of_another_coach_takes_no_item(api, tab):
    other_coach = await api.create_coach("Diego Silva")

    response = await put_item(other_coach, await create_video(other_coach), tab)

    assert parse_error(response) == (404, "not_found")
