from uuid import uuid4

from tests.support.api import parse_json
from underhook.features.summaries.generation import generate_due_summaries

THIS_WEEK = "2027-01-11"


async def post_focus(coach, students, area="mount", week_start=THIS_WEEK):
    body = {
        "studentIds": [student.id for student in students],
        "area": area,
        "weekStart": week_start,
    }
    return await coach.post("/focus-assignments", json=body)


async def put_cohort(coach, members, cohort_id=None, name="Beginners"):
    body = {"name": name, "memberIds": [member.id for member in members]}
    return await coach.put(f"/cohorts/{cohort_id or uuid4()}", json=body)


async def save_check_in(client, check_in_id=None, **fields):
    return parse_json(
        await client.put(f"/check-ins/{check_in_id or uuid4()}", json={"mood": 3} | fields)
    )


async def put_reply(coach, check_in, reply_text="Rest up"):
    return await coach.put(f"/check-ins/{check_in['id']}/reply", json={"replyText": reply_text})


async def generate_summaries_at(context, clock, instant):
    clock.move_to(instant)
    await generate_due_summaries(context)
