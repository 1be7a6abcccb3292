from uuid import uuid4

from tests.authorization.matrix import SUCCESS, register_case, register_own_data_case

register_own_data_case("list_blocked_members", "GET", "/blocked-members")
register_own_data_case("unblock_member", "DELETE", f"/blocked-members/{uuid4()}")


@register_case("block_member", allowed="student", other_coach=404, other_member=SUCCESS)
async def arrange_block(scenario):
    return lambda client: client.put(f"/blocked-members/{scenario.coach.id}")
