import asyncio

from tests.support.api import parse_error, parse_json
from tests.support.games import (
    add_to_classes,
    create_game,
    create_games,
    list_class_titles,
    set_archived,
)
from tests.support.schedule import create_class, create_classes, delete_class


async def create_class_with_games(coach, *titles):
    class_session = await create_class(coach)
    games = await create_games(coach, *titles)
    for game in games:
        parse_json(await add_to_classes(coach, game, class_session))
    return class_session, games


async def reorder_games(coach, class_session, *games):
    body = {"gameIds": [game["id"] for game in games]}
    parse_json(await coach.put(f"/classes/{class_session['id']}/games/order", json=body))


async def test_game_is_added_to_each_chosen_class(coach, student):
    classes = (await create_classes(coach))[:3]

    await add_to_classes(coach, await create_game(coach, "A"), *classes[:2])

    assert [await list_class_titles(student, item) for item in classes] == [["A"], ["A"], []]


async def test_game_already_on_a_class_is_skipped(coach):
    class_session, [first_game, _] = await create_class_with_games(coach, "A", "B")

    parse_json(await add_to_classes(coach, first_game, class_session))

    assert await list_class_titles(coach, class_session) == ["A", "B"]


async def test_concurrent_additions_keep_both_games(coach):
    class_session = await create_class(coach)
    games = await create_games(coach, "A", "B")

    await asyncio.gather(*(add_to_classes(coach, game, class_session) for game in games))

    assert sorted(await list_class_titles(coach, class_session)) == ["A", "B"]


async def test_one_missing_class_adds_the_game_to_none(coach):
    kept_class, deleted_class, *_ = await create_classes(coach)
    await delete_class(coach, deleted_class)

    await add_to_classes(coach, await create_game(coach), kept_class, deleted_class)

    assert await list_class_titles(coach, kept_class) == []


async def test_archived_game_cannot_be_added(coach):
    game = await create_game(coach)
    await set_archived(coach, game)

    response = await add_to_classes(coach, game, await create_class(coach))

    assert parse_error(response) == (404, "not_found")


async def test_game_of_an_unlinked_coach_cannot_be_added(api, coach):
    game = await create_game(await api.create_coach("Diego Silva"))

    response = await add_to_classes(coach, game, await create_class(coach))

    assert parse_error(response) == (404, "not_found")


async def test_class_holds_at_most_twenty_games(coach):
    class_session, _ = await create_class_with_games(coach, *map(str, range(20)))

    response = await add_to_classes(coach, await create_game(coach), class_session)

    assert parse_error(response) == (409, "list_full")


async def test_games_can_be_reordered(coach):
    class_session, games = await create_class_with_games(coach, "A", "B", "C")

    await reorder_games(coach, class_session, *reversed(games))

    assert await list_class_titles(coach, class_session) == ["C", "B", "A"]


async def test_reordering_keeps_a_game_that_the_request_omits(coach):
    class_session, games = await create_class_with_games(coach, "A", "B", "C")

    await reorder_games(coach, class_session, games[2], games[0])

    assert await list_class_titles(coach, class_session) == ["C", "A", "B"]


async def test_game_can_be_removed(coach):
    class_session, [first_game, _] = await create_class_with_games(coach, "A", "B")

    await coach.delete(f"/classes/{class_session['id']}/games/{first_game['id']}")

    assert await list_class_titles(coach, class_session) == ["B"]
