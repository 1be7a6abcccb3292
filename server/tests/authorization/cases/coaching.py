from datetime import date
from uuid import uuid4

from sqlalchemy import select

from tests.authorization.matrix import register_case, register_own_data_case
from tests.support.coaching import post_focus, put_cohort, put_reply, save_check_in
from underhook.features.accounts.models import Gym
from underhook.features.summaries.generation import summarize_day

COACH_ONLY = {"allowed": "coach", "other_coach": 404, "other_member": 403}

register_own_data_case("list_focus_assignments", "GET", "/focus-assignments")
register_own_data_case("list_check_ins", "GET", "/check-ins")
register_own_data_case("list_check_in_inbox", "GET", "/check-ins/inbox", coach_only=True)
register_own_data_case("list_cohorts", "GET", "/cohorts", coach_only=True)
register_own_data_case("get_dashboard", "GET", "/dashboard", coach_only=True)
register_own_data_case("list_students", "GET", "/students", coach_only=True)
register_own_data_case("list_student_ids", "GET", "/student-ids", coach_only=True)
register_own_data_case("get_leaderboard", "GET", "/leaderboard", coach_only=True)
register_own_data_case("list_summaries", "GET", "/summaries", coach_only=True)
register_own_data_case("replace_invite_code", "POST", "/gym/invite-code", coach_only=True)


async def create_cohort(scenario):
    cohort_id = uuid4()
    await put_cohort(scenario.coach, [scenario.student], cohort_id)
    return cohort_id


async def create_summary(scenario):
    async with scenario.context.database.begin_transaction() as session:
        await summarize_day(session, await session.scalar(select(Gym)), date(2027, 1, 12))
    [summary] = await scenario.coach.get_items("/summaries")
    return summary["id"]


@register_case("assign_focus", **COACH_ONLY)
async def arrange_assign_focus(scenario):
    return lambda client: post_focus(client, [scenario.student])


@register_case("save_cohort", **COACH_ONLY)
async def arrange_save_cohort(scenario):
    cohort_id = await create_cohort(scenario)
    return lambda client: put_cohort(client, [], cohort_id)


@register_case("delete_cohort", **COACH_ONLY)
async def arrange_delete_cohort(scenario):
    cohort_id = await create_cohort(scenario)
    return lambda client: client.delete(f"/cohorts/{cohort_id}")


@register_case("save_check_in", allowed="student", other_coach=404, other_member=404)
async def arrange_save_check_in(scenario):
    check_in = await save_check_in(scenario.student)
    return lambda client: client.put(f"/check-ins/{check_in['id']}", json={"mood": 3})


@register_case("reply_to_check_in", **COACH_ONLY)
async def arrange_reply(scenario):
    check_in = await save_check_in(scenario.student)
    return lambda client: put_reply(client, check_in)


@register_case("get_student", **COACH_ONLY)
async def arrange_get_student(scenario):
    return lambda client: client.get(f"/students/{scenario.student.id}")


@register_case("list_student_logs", **COACH_ONLY)
async def arrange_list_student_logs(scenario):
    return lambda client: client.get(f"/students/{scenario.student.id}/training-logs")


@register_case("set_student_rank", **COACH_ONLY)
async def arrange_set_rank(scenario):
    body = {"belt": "blue", "stripes": 0}
    return lambda client: client.put(f"/students/{scenario.student.id}/rank", json=body)


@register_case("get_summary", **COACH_ONLY)
async def arrange_get_summary(scenario):
    summary_id = await create_summary(scenario)
    return lambda client: client.get(f"/summaries/{summary_id}")


@register_case("list_summary_participants", **COACH_ONLY)
async def arrange_list_participants(scenario):
    summary_id = await create_summary(scenario)
    return lambda client: client.get(f"/summaries/{summary_id}/participants")


@register_case("remove_member", **COACH_ONLY)
async def arrange_remove_member(scenario):
    return lambda client: client.delete(f"/members/{scenario.student.id}")
