import asyncio
from uuid import uuid4

import pytest

from tests.support.api import parse_error, parse_json
from tests.support.games import (
    add_to_classes,
    build_game_body,
    create_game,
    create_games,
    list_class_titles,
    list_library_titles,
    list_titles,
    set_archived,
)
from tests.support.schedule import create_class
from tests.support.training import save_log


async def test_game_keeps_every_win_condition_in_order(coach, student):
    game = await create_game(coach, winConditions=["Sweep", "Close the guard", "Stand up"])

    reopened_game = await student.get_json(f"/games/{game['id']}")

    assert reopened_game["winConditions"] == ["Sweep", "Close the guard", "Stand up"]


@pytest.mark.parametrize("win_conditions", [[], ["  "], list("abcdef")])
async def test_game_requires_one_to_five_win_conditions(coach, win_conditions):
    response = await coach.post("/games", json=build_game_body(winConditions=win_conditions))

    assert parse_error(response) == (422, "invalid_request")


async def test_concurrent_creations_with_one_id_make_one_game(coach):
    game_id = str(uuid4())

    await asyncio.gather(create_game(coach, id=game_id), create_game(coach, id=game_id))

    assert await list_library_titles(coach) == ["Inside knee"]


async def test_search_finds_an_edited_title(coach):
    game = await create_game(coach)

    parse_json(await coach.put(f"/games/{game['id']}", json=build_game_body("Shin tag")))

    assert await list_library_titles(coach, search="shin") == ["Shin tag"]


@pytest.mark.parametrize(
    "search", ["ETRANGLEMENT", "étran", "king's", "no gi", "collar etr", "100%", "a\\b"]
)
async def test_search_matches_word_prefixes_in_any_field(coach, search):
    await create_game(
        coach, "Étranglement", description="King’s collar at 100% a\\b", tags=["No-gi"]
    )
    await create_game(coach, "Shin tag")

    assert await list_library_titles(coach, search=search) == ["Étranglement"]


@pytest.mark.parametrize("search", ["étranglement", "l'étran"])
async def test_search_matches_a_word_after_an_elision(coach, search):
    await create_game(coach, "Défendre l’étranglement")

    assert await list_library_titles(coach, search=search) == ["Défendre l’étranglement"]


@pytest.mark.parametrize("search", ["%", "_", "\\", "knee | tag", "!tag", "knee:*", "("])
async def test_search_treats_operators_as_text(coach, search):
    await create_game(coach)

    assert await list_library_titles(coach, search=search) == []


async def test_description_may_hold_a_word_longer_than_a_lexeme(coach):
    await create_game(coach, description="é" * 4000)

    assert await list_library_titles(coach, search="eee") == ["Inside knee"]


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"system": "mount"}, ["A", "B"]),
        ({"phase": "live"}, ["B", "C"]),
        ({"system": "mount", "phase": "live"}, ["B"]),
        ({"excludedSystem": "mount"}, ["C"]),
    ],
)
async def test_library_filters(coach, params, expected):
    await create_game(coach, "A", system="mount", phase="drill")
    await create_game(coach, "B", system="mount", phase="live")
    await create_game(coach, "C", system="turtle", phase="live")

    assert await list_library_titles(coach, **params) == expected


async def test_library_pages_in_title_order(coach):
    await create_games(coach, "c", "B", "à")
    first_page = await coach.get_json("/games", limit=2)

    second_page = await coach.get_items("/games", cursor=first_page["nextCursor"])

    assert list_titles(first_page["items"] + second_page) == ["à", "B", "c"]


async def test_archived_game_leaves_the_library(coach):
    await set_archived(coach, await create_game(coach))

    assert await list_library_titles(coach) == []


async def test_restored_game_returns_to_the_library(coach):
    game = await create_game(coach)
    await set_archived(coach, game)

    await set_archived(coach, game, is_archived=False)

    assert await list_library_titles(coach) == ["Inside knee"]


async def test_student_cannot_list_the_archive(student):
    assert parse_error(await student.get("/games?isArchived=true")) == (404, "not_found")


async def test_deleting_an_unused_game_removes_it(coach):
    game = await create_game(coach)

    await coach.delete(f"/games/{game['id']}")

    assert parse_error(await coach.get(f"/games/{game['id']}")) == (404, "not_found")


async def test_deleting_a_game_of_a_class_keeps_it_on_the_class(coach):
    game, class_session = await create_game(coach), await create_class(coach)
    await add_to_classes(coach, game, class_session)

    await coach.delete(f"/games/{game['id']}")

    assert await list_class_titles(coach, class_session) == ["Inside knee"]


async def test_deleting_a_logged_game_archives_it(coach, student):
    game = await create_game(coach)
    await save_log(student, gameIds=[game["id"]])

    await coach.delete(f"/games/{game['id']}")

    assert await list_library_titles(coach, isArchived=True) == ["Inside knee"]
