import pytest

from tests.support.api import parse_error, parse_json
from tests.support.children import create_child, patch_child, put_child_rank
from tests.support.notifications import list_notification_contents


async def test_parent_sees_the_rank_that_the_coach_set(coach, parent, child):
    await put_child_rank(coach, child, belt="yellow", stripes=1, beltProgressPct=0)

    [item] = await parent.get_items("/children")

    assert (item["belt"], item["stripes"], item["beltProgressPct"]) == ("yellow", 1, 0)


async def test_parent_cannot_set_the_rank_of_their_child(parent, child):
    assert parse_error(await put_child_rank(parent, child)) == (403, "forbidden")


@pytest.mark.parametrize(
    "fields", [{"stripes": 5}, {"beltProgressPct": 101}, {"beltProgressPct": -1}, {"belt": "red"}]
)
async def test_invalid_rank_is_refused(coach, child, fields):
    response = await put_child_rank(coach, child, **fields)

    assert response.json()["fieldErrors"].keys() == fields.keys()


async def test_adult_belt_is_refused_at_age_15(coach, parent):
    response = await put_child_rank(coach, await create_child(parent, age=15), belt="blue")

    assert parse_error(response) == (422, "child_too_young_for_belt")


async def test_adult_belt_is_accepted_at_age_16(coach, parent):
    response = await put_child_rank(coach, await create_child(parent, age=16), belt="blue")

    assert parse_json(response)["belt"] == "blue"


async def test_age_below_16_is_refused_for_a_child_with_an_adult_belt(coach, parent):
    child = await create_child(parent, age=16)
    await put_child_rank(coach, child, belt="blue")

    response = await patch_child(parent, child, age=15)

    assert parse_error(response) == (422, "child_too_young_for_belt")


async def test_repeated_promotion_notifies_the_parent_once(coach, parent, child):
    await put_child_rank(coach, child, belt="grey", stripes=1)
    await put_child_rank(coach, child, belt="grey", stripes=1)

    assert await list_notification_contents(parent) == [
        {
            "kind": "child_rank_changed",
            "child": {"id": child["id"], "name": "Léo"},
            "belt": "grey",
            "stripes": 1,
        }
    ]


async def test_change_of_progress_alone_sends_no_notification(coach, parent, child):
    await put_child_rank(coach, child, belt="white", stripes=0, beltProgressPct=100)

    assert await list_notification_contents(parent) == []
