from tests.support.api import parse_json


async def post_report(client, kind, subject_id, **fields):
    body = {"kind": kind, "subjectId": subject_id, "reason": "harassment"}
    return await client.post("/reports", json=body | fields)


async def create_report(client, kind, subject_id, **fields):
    parse_json(await post_report(client, kind, subject_id, **fields))


async def post_resolution(coach, report, resolution):
    return await coach.post(f"/reports/{report['id']}/resolution", json={"resolution": resolution})


async def resolve_oldest_report(coach, resolution):
    reports = await coach.get_items("/reports")
    parse_json(await post_resolution(coach, reports[0], resolution))
