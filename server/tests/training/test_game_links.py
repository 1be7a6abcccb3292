from uuid import uuid4

from tests.support.games import create_game, create_games, list_titles, set_archived
from tests.support.training import get_skill_points, save_log


async def test_log_keeps_its_games_in_order(coach, student):
    first_game, second_game = await create_games(coach, "A", "B")

    await save_log(student, gameIds=[second_game["id"], first_game["id"]])

    [log] = await student.get_items("/training-logs")
    assert list_titles(log["games"]) == ["B", "A"]


async def test_each_distinct_game_earns_five_skill_points(coach, student):
    first_game, second_game = await create_games(coach, "A", "B", system="mount")

    await save_log(student, gameIds=[first_game["id"], second_game["id"], first_game["id"]])

    assert await get_skill_points(student) == {"mount": 10}


async def test_editing_a_log_replaces_its_games(coach, student):
    first_game, second_game, third_game = await create_games(coach, "A", "B", "C")
    log = await save_log(student, gameIds=[first_game["id"], second_game["id"]])

    await save_log(student, log["id"], gameIds=[second_game["id"], third_game["id"]])

    [edited_log] = await student.get_items("/training-logs")
    assert list_titles(edited_log["games"]) == ["B", "C"]


async def test_removing_a_game_from_a_log_removes_its_skill_points(coach, student):
    log = await save_log(student, gameIds=[(await create_game(coach))["id"]])

    await save_log(student, log["id"], gameIds=[])

    assert await get_skill_points(student) == {}


async def test_unknown_game_drops_only_its_link(coach, student):
    log = await save_log(student, gameIds=[str(uuid4()), (await create_game(coach))["id"]])

    assert list_titles(log["games"]) == ["Inside knee"]


async def test_game_of_another_gym_drops_the_link(api, student):
    game = await create_game(await api.create_coach("Diego Silva"))

    assert (await save_log(student, gameIds=[game["id"]]))["games"] == []


async def test_game_archived_before_the_log_syncs_is_linked(coach, student):
    game = await create_game(coach)
    await set_archived(coach, game)

    log = await save_log(student, gameIds=[game["id"]])

    assert list_titles(log["games"]) == ["Inside knee"]


async def test_history_search_matches_a_game_title(coach, student):
    log = await save_log(student, gameIds=[(await create_game(coach))["id"]])
    await save_log(student)

    matches = await student.get_items("/training-logs", search="inside knee")

    assert [match["id"] for match in matches] == [log["id"]]
