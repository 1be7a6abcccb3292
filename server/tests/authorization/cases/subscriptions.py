from uuid import uuid4

from tests.authorization.matrix import SUCCESS, register_case, register_own_data_case
from tests.support.classroom import grant_access, post_grant, post_purchase

register_own_data_case("list_subscribers", "GET", "/subscribers", coach_only=True)
register_own_data_case("list_access_requests", "GET", "/access-requests", coach_only=True)
register_own_data_case(
    "decline_access_request", "DELETE", f"/access-requests/{uuid4()}", coach_only=True
)


@register_case("redeem_purchase", allowed="student", other_coach=SUCCESS, other_member=SUCCESS)
async def arrange_redeem_purchase(scenario):
    return lambda client: post_purchase(client, scenario.coach)


@register_case("grant_access", allowed="coach", other_coach=404, other_member=403)
async def arrange_grant_access(scenario):
    return lambda client: post_grant(client, [scenario.student.id])


@register_case("revoke_access", allowed="coach", other_coach=404, other_member=403)
async def arrange_revoke_access(scenario):
    await grant_access(scenario.coach, scenario.student)
    return lambda client: client.delete(f"/subscribers/{scenario.student.id}/grant")
