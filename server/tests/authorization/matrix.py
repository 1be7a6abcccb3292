"""The registry of authorization cases. Each module in `cases` adds one feature's operations."""

from collections.abc import Callable
from dataclasses import dataclass

from tests.support.api import Api, ApiClient
from underhook.core.context import AppContext

SUCCESS = "success"


@dataclass(frozen=True)
class Scenario:
    api: Api
    context: AppContext
    coach: ApiClient
    student: ApiClient


@dataclass(frozen=True)
class AccessCase:
    arrange: Callable
    outcome_by_caller: dict


ACCESS_CASES = {}


def register_case(operation, *, allowed, other_coach, other_member, anonymous=401):
    """Register an `arrange(scenario)` function that returns `send(client)`.

    `allowed` is "coach" or "student". The other arguments are SUCCESS or a status code.
    """

    def register(arrange):
        outcome_by_caller = {
            "anonymous": anonymous,
            "other_coach": other_coach,
            "other_member": other_member,
            allowed: SUCCESS,
        }
        ACCESS_CASES[operation] = AccessCase(arrange, outcome_by_caller)
        return arrange

    return register


def register_own_data_case(operation, method, path, *, coach_only=False, anonymous=401, **request):
    """Register an operation that takes no id, and so reaches only the caller's own data."""

    @register_case(
        operation,
        allowed="coach" if coach_only else "student",
        anonymous=anonymous,
        other_coach=SUCCESS,
        other_member=403 if coach_only else SUCCESS,
    )
    async def arrange_request(_scenario):
        return lambda client: client.request(method, path, **request)
