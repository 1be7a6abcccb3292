import pytest

from tests.support.api import parse_json
from tests.support.children import create_child, patch_child, put_child_rank
from tests.support.schedule import create_class, mark_attendance, reserve_spot

DATE_PARAMETERS = dict.fromkeys(["date", "localDate", "startDate", "endDate"], "2027-01-13")


@pytest.fixture(autouse=True)
async def hidden_progress(coach, child):
    parse_json(await put_child_rank(coach, child, belt="grey_white", stripes=3, beltProgressPct=72))
    parse_json(await coach.patch("/gym", json={"showBeltProgress": False}))


@pytest.fixture
async def read_paths(app, coach, parent, child):
    """Every GET path, with `{id}` replaced by the id of the child, its parent and its class."""
    class_session = await create_class(coach, type="kids")
    parse_json(await reserve_spot(parent, class_session, child))
    parse_json(await mark_attendance(coach, class_session, [child["id"]]))
    return {
        path.replace("{id}", resource_id).replace("{coachId}", coach.id)
        for path, operation_by_method in app.openapi()["paths"].items()
        if "get" in operation_by_method
        for resource_id in (child["id"], parent.id, class_session["id"])
    }


async def find_paths_with_progress(client, paths):
    return [
        path
        for path in paths
        if "beltProgressPct" in (await client.get(path, params=DATE_PARAMETERS)).text
    ]


async def test_no_read_by_a_parent_contains_progress(parent, read_paths):
    assert await find_paths_with_progress(parent, read_paths) == []


async def test_progress_returns_when_the_toggle_is_on_again(coach, parent, read_paths):
    await coach.patch("/gym", json={"showBeltProgress": True})

    assert "/children" in await find_paths_with_progress(parent, read_paths)


async def test_belt_and_stripes_stay_visible(parent):
    [child] = await parent.get_items("/children")

    assert (child["belt"], child["stripes"]) == ("grey_white", 3)


async def test_response_to_an_edit_omits_progress(parent, child):
    assert "beltProgressPct" not in parse_json(await patch_child(parent, child, age=10))


async def test_response_to_a_repeated_creation_omits_progress(parent, child):
    assert "beltProgressPct" not in await create_child(parent, id=child["id"])


async def test_progress_stays_hidden_after_the_parent_leaves_the_gym(coach, parent):
    parse_json(await coach.delete(f"/members/{parent.id}"))

    [child] = await parent.get_items("/children")

    assert "beltProgressPct" not in child


async def test_coach_still_sees_progress(coach):
    [child] = await coach.get_items("/gym/children")

    assert child["beltProgressPct"] == 72
