import pytest

import tests.authorization.cases  # noqa: F401  (fills ACCESS_CASES)
from tests.authorization.matrix import ACCESS_CASES, SUCCESS, Scenario
from underhook.sockets import CLIENT_EVENTS

MATRIX = [
    (operation, caller_name, expected)
    for operation, case in ACCESS_CASES.items()
    for caller_name, expected in case.outcome_by_caller.items()
]


async def create_caller(scenario, caller_name):
    match caller_name:
        case "anonymous":
            return scenario.api.anonymous
        case "other_coach":
            return await scenario.api.create_coach("Diego Silva")
        case "other_member":
            return await scenario.api.create_member(scenario.coach, "Sam Lee")
        case "coach":
            return scenario.coach
        case "student":
            return scenario.student


def test_every_operation_has_a_case(app):
    paths = app.openapi()["paths"].values()
    operations = {operation["operationId"] for path in paths for operation in path.values()}

    assert operations - ACCESS_CASES.keys() == set()


def test_every_socket_event_has_a_case():
    assert {event.name for event in CLIENT_EVENTS} - ACCESS_CASES.keys() == set()


@pytest.mark.parametrize(("operation", "caller_name", "expected"), MATRIX)
async def test_access(api, context, coach, student, operation, caller_name, expected):
    scenario = Scenario(api, context, coach, student)
    send = await ACCESS_CASES[operation].arrange(scenario)

    response = await send(await create_caller(scenario, caller_name))

    assert (SUCCESS if response.is_success else response.status_code) == expected, response.text
