from tests.authorization.matrix import register_case, register_own_data_case
from tests.support import planning
from tests.support.games import create_game
from tests.support.planning import PLAN_PATH
from tests.support.schedule import create_class

register_own_data_case("get_phase_counts", "GET", "/week-plans/phase-counts", coach_only=True)
register_own_data_case("get_week_plan", "GET", PLAN_PATH, coach_only=True)
register_own_data_case("discard_week_plan", "DELETE", PLAN_PATH, coach_only=True)
register_own_data_case(
    "fill_week_plan", "PUT", PLAN_PATH, coach_only=True, json={"gamesPerClass": 4}
)


def register_draft_case(operation, send_request):
    """Register `send_request(client, class_session, game)` for a draft of the gym's coach."""

    @register_case(operation, allowed="coach", other_coach=404, other_member=403)
    async def arrange_request(scenario):
        class_session = await create_class(scenario.coach)
        await planning.fill_plan(scenario.coach)
        game = await create_game(scenario.coach)
        return lambda client: send_request(client, class_session, game)


register_draft_case("add_planned_game", planning.add_planned_game)
register_draft_case("remove_planned_game", planning.remove_planned_game)
register_draft_case("replace_planned_game", planning.replace_planned_game)
register_draft_case("commit_week_plan", lambda client, *_: planning.commit_plan(client))
register_draft_case("refresh_week_plan", lambda client, *_: planning.refresh_plan(client))
