from tests.authorization.matrix import register_case, register_own_data_case
from tests.support.chat import create_conversation, store_message
from tests.support.classroom import grant_access
from tests.support.discussions import create_video_post
from tests.support.reports import create_report, post_report, post_resolution

register_own_data_case("list_reports", "GET", "/reports", coach_only=True)


async def report_video_post(scenario):
    await grant_access(scenario.coach, scenario.student)
    post = await create_video_post(scenario.context, scenario.coach, scenario.coach)
    await create_report(scenario.student, "post", post["id"])
    [report] = await scenario.coach.get_items("/reports")
    return report


@register_case("create_report", allowed="student", other_coach=404, other_member=404)
async def arrange_create_report(scenario):
    conversation = await create_conversation(scenario.coach, scenario.student)
    message_path = await store_message(scenario.context, scenario.coach, conversation)
    return lambda client: post_report(client, "message", message_path.split("/")[-1])


@register_case("get_report_stream", allowed="coach", other_coach=404, other_member=403)
async def arrange_get_report_stream(scenario):
    report = await report_video_post(scenario)
    return lambda client: client.get(f"/reports/{report['id']}/stream")


@register_case("resolve_report", allowed="coach", other_coach=404, other_member=403)
async def arrange_resolve_report(scenario):
    report = await report_video_post(scenario)
    return lambda client: post_resolution(client, report, "remove")
