from tests.authorization.matrix import SUCCESS, register_case, register_own_data_case
from tests.support import games
from tests.support.schedule import create_class

OWNER = {"allowed": "coach", "other_coach": 404, "other_member": 403}
GYM_MEMBERS = {"allowed": "student", "other_coach": 404, "other_member": SUCCESS}
ANY_COACH = {"allowed": "coach", "other_coach": SUCCESS, "other_member": 403}

register_own_data_case("list_games", "GET", "/games")
register_own_data_case("get_partner_code", "GET", "/partner-code", coach_only=True)
register_own_data_case("list_partners", "GET", "/partners", coach_only=True)


def register_game_case(operation, outcomes, method, path_template, body=None):
    """`path_template` may name `game_id` and `class_id`, a game on a class of the gym."""

    @register_case(operation, **outcomes)
    async def arrange_request(scenario):
        game = await games.create_game(scenario.coach)
        class_session = await create_class(scenario.coach)
        await games.add_to_classes(scenario.coach, game, class_session)
        path = path_template.format(game_id=game["id"], class_id=class_session["id"])
        return lambda client: client.request(method, path, json=body)


register_game_case("get_game", GYM_MEMBERS, "GET", "/games/{game_id}")
register_game_case("update_game", OWNER, "PUT", "/games/{game_id}", games.build_game_body())
register_game_case("delete_game", OWNER, "DELETE", "/games/{game_id}")
register_game_case(
    "set_game_archived", OWNER, "PUT", "/games/{game_id}/archive", {"isArchived": True}
)
register_game_case("list_class_games", GYM_MEMBERS, "GET", "/classes/{class_id}/games")
register_game_case("remove_class_game", OWNER, "DELETE", "/classes/{class_id}/games/{game_id}")
register_game_case(
    "reorder_class_games", OWNER, "PUT", "/classes/{class_id}/games/order", {"gameIds": []}
)


@register_case("create_game", **OWNER)
async def arrange_create_game_with_existing_id(scenario):
    game = await games.create_game(scenario.coach)
    return lambda client: client.post("/games", json=games.build_game_body(id=game["id"]))


@register_case("add_game_to_classes", **OWNER)
async def arrange_add_game_to_classes(scenario):
    game = await games.create_game(scenario.coach)
    class_session = await create_class(scenario.coach)
    return lambda client: games.add_to_classes(client, game, class_session)


@register_case("link_partner", **ANY_COACH)
async def arrange_link_partner(scenario):
    code = await games.get_partner_code(await scenario.api.create_coach("Hana Mori"))
    return lambda client: games.enter_partner_code(client, code)


@register_case("unlink_partner", **ANY_COACH)
async def arrange_unlink_partner(scenario):
    partner = await games.create_partner(scenario.api, scenario.coach)
    return lambda client: client.delete(f"/partners/{partner.id}")
