from tests.authorization.matrix import SUCCESS, register_case, register_own_data_case

EMAIL = "ana@example.com"

register_own_data_case("get_health", "GET", "/health", anonymous=SUCCESS)
register_own_data_case("get_operator", "GET", "/operator", anonymous=SUCCESS)
register_own_data_case(
    "request_sign_in_code", "POST", "/auth/request", anonymous=SUCCESS, json={"email": EMAIL}
)
register_own_data_case("sign_out", "POST", "/auth/sign-out")
register_own_data_case("get_me", "GET", "/me")
register_own_data_case("update_me", "PATCH", "/me", json={"weeklyGoal": 4})


@register_case(
    "verify_sign_in_code",
    allowed="student",
    anonymous=SUCCESS,
    other_coach=SUCCESS,
    other_member=SUCCESS,
)
async def arrange_verify_code(scenario):
    code = await scenario.api.request_code(EMAIL)
    return lambda client: client.post("/auth/verify", json={"email": EMAIL, "code": code})
