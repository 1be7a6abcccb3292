import asyncio
from uuid import uuid4

import pytest

from tests.support.api import parse_error
from tests.support.children import create_child, create_parent, patch_child


async def test_new_child_is_listed_with_a_white_belt(parent):
    await create_child(parent, "  Léo ")

    [child] = await parent.get_items("/children")

    assert (child["name"], child["age"], child["belt"], child["stripes"]) == ("Léo", 9, "white", 0)


async def test_repeated_id_creates_one_child(parent):
    child_id = str(uuid4())

    await create_child(parent, id=child_id)
    await create_child(parent, id=child_id)

    assert len(await parent.get_items("/children")) == 1


async def test_id_of_another_parents_child_is_not_found(api, coach, parent):
    child = await create_child(await create_parent(api, coach, "David Nguyen"))

    response = await parent.post("/children", json={"id": child["id"], "name": "Zoé", "age": 12})

    assert parse_error(response) == (404, "not_found")


async def test_parent_lists_no_other_familys_child(api, coach, parent):
    await create_child(await create_parent(api, coach, "David Nguyen"))

    assert await parent.get_items("/children") == []


@pytest.mark.parametrize("fields", [{"age": 2}, {"age": 18}, {"name": " "}, {"name": "a" * 61}])
async def test_invalid_child_is_refused(parent, fields):
    response = await parent.post("/children", json={"name": "Léo", "age": 9} | fields)

    assert response.json()["fieldErrors"].keys() == fields.keys()


async def test_thirteenth_child_is_refused(parent):
    for _ in range(12):
        await create_child(parent)

    response = await parent.post("/children", json={"name": "Léo", "age": 9})

    assert parse_error(response) == (409, "child_limit_reached")


async def test_coach_searches_only_the_children_of_their_gym(api, coach, parent):
    await create_child(parent, "Léo")
    await create_child(parent, "Zoé")
    await create_child(await create_parent(api, await api.create_coach()), "Léonie")

    children = await coach.get_items("/gym/children", search="leo")

    assert [child["name"] for child in children] == ["Léo"]


async def test_concurrent_requests_with_one_id_create_one_child(parent):
    child_id = str(uuid4())

    await asyncio.gather(create_child(parent, id=child_id), create_child(parent, id=child_id))

    assert len(await parent.get_items("/children")) == 1


async def test_parent_edits_name_and_age(coach, parent, child):
    await patch_child(parent, child, name="Zoé", age=12)

    [listed_child] = await coach.get_items("/gym/children", search="zoe")

    assert (listed_child["name"], listed_child["age"]) == ("Zoé", 12)


async def test_edit_by_parent_leaves_rank_unchanged(parent, child):
    response = await patch_child(parent, child, belt="green", stripes=4)

    assert (response.json()["belt"], response.json()["stripes"]) == ("white", 0)
