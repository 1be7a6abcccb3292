from tests.authorization.matrix import SUCCESS, register_case, register_own_data_case

register_own_data_case("list_members", "GET", "/members")
register_own_data_case("list_time_zones", "GET", "/time-zones")
register_own_data_case("update_gym", "PATCH", "/gym", coach_only=True, json={"name": "Eastside"})


@register_case("create_gym", allowed="coach", other_coach=SUCCESS, other_member=409)
async def arrange_create_gym(_scenario):
    body = {"name": "Northside BJJ", "timeZone": "America/Toronto", "displayName": "Camille"}
    return lambda client: client.post("/gyms", json=body)


@register_case("join_gym", allowed="student", other_coach=409, other_member=SUCCESS)
async def arrange_join_gym(scenario):
    body = {"inviteCode": scenario.coach.invite_code, "role": "student", "displayName": "Alex"}
    return lambda client: client.post("/gyms/join", json=body)
