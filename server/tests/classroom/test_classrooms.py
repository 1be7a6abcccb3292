import asyncio

import pytest

from tests.support.classroom import (
    create_item,
    create_label,
    create_uploaded_video,
    get_classroom,
    grant_access,
    list_item_titles,
    post_purchase,
    put_item,
    put_progress,
    update_classroom,
)


@pytest.fixture
async def subscriber(coach, student):
    await grant_access(coach, student)
    return student


@pytest.fixture
async def other_coach(api):
    return await api.create_coach("Diego Silva", name="Harbour Grappling")


async def test_concurrent_first_visits_create_one_default_tab(coach, student):
    await asyncio.gather(get_classroom(coach, coach), get_classroom(student, coach))

    assert [tab["name"] for tab in (await get_classroom(coach, coach))["tabs"]] == ["Lessons"]


async def test_default_labels_are_in_the_coachs_language(api):
    coach = await api.create_coach(locale="fr-CA")

    assert (await get_classroom(coach, coach))["categories"][0]["name"] == "Général"


async def test_picker_lists_own_and_expired_classrooms(coach, other_coach):
    await post_purchase(coach, other_coach, expiresAt="2027-01-02T00:00:00Z")

    classrooms = await coach.get_items("/classrooms")

    assert [(classroom["title"], classroom["access"]) for classroom in classrooms] == [
        ("Northside BJJ", "owner"),
        ("Harbour Grappling", "expired"),
    ]


async def test_last_visit_names_the_last_coach(coach, subscriber, other_coach):
    await post_purchase(subscriber, other_coach)
    await subscriber.put(f"/classrooms/{coach.id}/visit")

    await subscriber.put(f"/classrooms/{other_coach.id}/visit")

    assert (await subscriber.get_json("/classrooms"))["lastCoachId"] == other_coach.id


async def test_picker_counts_items_added_since_the_last_visit(coach, subscriber):
    await create_item(coach)
    await subscriber.put(f"/classrooms/{coach.id}/visit")
    await create_item(coach)
    await create_item(coach)

    [classroom] = await subscriber.get_items("/classrooms")

    assert classroom["newItemCount"] == 2


@pytest.mark.parametrize(
    ("is_listed", "search", "expected_count"),
    [(False, "", 0), (True, "", 1), (True, "diego pressure", 1), (True, "guard", 0)],
)
async def test_directory_holds_listed_classrooms(
    student, other_coach, is_listed, search, expected_count
):
    await update_classroom(other_coach, title="Pressure School", isListed=is_listed)

    assert len(await student.get_items("/classroom-directory", search=search)) == expected_count


async def test_totals_sum_durations_by_kind(context, coach, student):
    video = await create_uploaded_video(context, coach, kind="seminar")
    await put_item(coach, video, await create_label(coach, "Guard"))
    await create_item(coach, kind="seminar")

    classroom = await get_classroom(student, coach)

    assert classroom["totals"] == [{"kind": "seminar", "itemCount": 2, "durationSec": 3}]


async def test_previews_hold_only_free_items(coach, student):
    await create_item(coach, title="Paid")
    await create_item(coach, title="Free", isFreePreview=True)

    previews = await student.get_items(f"/classrooms/{coach.id}/previews")

    assert [preview["title"] for preview in previews] == ["Free"]


async def test_items_filter_by_kind(coach, subscriber):
    await create_item(coach, title="Knee shield")
    await create_item(coach, title="Tuesday class", kind="full_class")

    assert await list_item_titles(subscriber, coach, kind="full_class") == ["Tuesday class"]


async def test_search_returns_the_matching_chapter(coach, subscriber):
    chapters = [{"startSec": 0, "title": "Intro"}, {"startSec": 724, "title": "Knee shield"}]
    await create_item(coach, title="Half guard", chapters=chapters)

    [item] = await subscriber.get_items(f"/classrooms/{coach.id}/items", search="SHIELD")

    assert item["matchedChapters"] == [{"startSec": 724, "title": "Knee shield"}]


async def test_search_omits_a_chapter_past_the_end(context, coach, subscriber):
    chapters = [{"startSec": 0, "title": "Knee cut"}, {"startSec": 724, "title": "Knee shield"}]
    video = await create_uploaded_video(context, coach, chapters=chapters)
    await put_item(coach, video, await create_label(coach, "Guard"))

    [item] = await subscriber.get_items(f"/classrooms/{coach.id}/items", search="knee")

    assert item["matchedChapters"] == [{"startSec": 0, "title": "Knee cut"}]


async def test_continue_watching_is_the_latest_unfinished_item(coach, subscriber):
    await put_progress(subscriber, await create_item(coach, title="Older"), 60)
    await put_progress(subscriber, await create_item(coach, title="Latest"), 60)
    await put_progress(subscriber, await create_item(coach, title="Finished"), 7200)

    assert (await get_classroom(subscriber, coach))["continueWatching"]["title"] == "Latest"


async def test_continue_watching_is_empty_after_access_ends(coach, subscriber):
    await put_progress(subscriber, await create_item(coach), 60)

    await coach.delete(f"/subscribers/{subscriber.id}/grant")

    assert (await get_classroom(subscriber, coach))["continueWatching"] is None


async def test_next_item_continues_into_the_next_tab(coach, subscriber):
    video = await create_item(coach)
    await create_item(coach, await create_label(coach, "Top game"), title="Knee cut")

    placement = await subscriber.get_json(f"/videos/{video['id']}/placement")

    assert placement["nextItem"]["title"] == "Knee cut"


async def test_free_preview_leads_to_no_paid_item(coach, student):
    preview = await create_item(coach, isFreePreview=True)
    await create_item(coach)

    assert (await student.get_json(f"/videos/{preview['id']}/placement"))["nextItem"] is None
