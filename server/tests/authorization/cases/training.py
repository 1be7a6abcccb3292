from tests.authorization.matrix import register_case, register_own_data_case
from tests.support.training import TODAY, put_log, save_log

register_own_data_case("list_training_logs", "GET", "/training-logs")
register_own_data_case("get_progress", "GET", f"/progress?localDate={TODAY}")
register_own_data_case("get_statistics", "GET", f"/progress/statistics?localDate={TODAY}")


@register_case("get_training_log", allowed="student", other_coach=404, other_member=404)
async def arrange_get_log(scenario):
    log = await save_log(scenario.student)
    return lambda client: client.get(f"/training-logs/{log['id']}")


@register_case("save_training_log", allowed="student", other_coach=404, other_member=404)
async def arrange_save_log(scenario):
    log = await save_log(scenario.student)
    return lambda client: put_log(client, log["id"])


@register_case("delete_training_log", allowed="student", other_coach=404, other_member=404)
async def arrange_delete_log(scenario):
    log = await save_log(scenario.student)
    return lambda client: client.delete(f"/training-logs/{log['id']}")
