from tests.authorization.matrix import SUCCESS, register_case, register_own_data_case
from tests.support.account_data import get_membership_path

register_own_data_case("get_account_summary", "GET", "/me/summary")
register_own_data_case("export_data", "GET", "/me/export")
register_own_data_case("delete_account", "DELETE", "/me")


@register_case("leave_gym", allowed="student", other_coach=SUCCESS, other_member=SUCCESS)
async def arrange_leave_gym(scenario):
    path = await get_membership_path(scenario.student)
    return lambda client: client.delete(path)
