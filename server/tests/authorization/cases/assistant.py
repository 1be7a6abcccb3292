from tests.authorization.matrix import register_case, register_own_data_case
from tests.support.assistant import post_question, set_consent
from tests.support.training import save_log

register_own_data_case("get_model_access", "GET", "/model-access")
register_own_data_case(
    "set_model_consent", "PUT", "/model-access/consent", json={"hasConsented": True}
)
register_own_data_case("list_materials", "GET", "/materials?area=mount")
register_own_data_case("list_feedback", "GET", "/feedback")
register_own_data_case("list_assistant_exchanges", "GET", "/assistant/exchanges")
register_own_data_case("clear_assistant_exchanges", "DELETE", "/assistant/exchanges")


@register_case("ask_assistant", allowed="student", other_coach=403, other_member=403)
async def arrange_ask_assistant(scenario):
    await set_consent(scenario.student)
    return post_question


@register_case("get_feedback", allowed="student", other_coach=404, other_member=404)
async def arrange_get_feedback(scenario):
    log = await save_log(scenario.student)
    return lambda client: client.get(f"/feedback/{log['id']}")


@register_case("request_advice", allowed="student", other_coach=404, other_member=404)
async def arrange_request_advice(scenario):
    log = await save_log(scenario.student)
    await set_consent(scenario.student)
    return lambda client: client.post(f"/feedback/{log['id']}/advice")
