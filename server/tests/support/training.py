from uuid import uuid4

from tests.support.api import parse_json

TODAY = "2027-01-13"


def build_log_body(roll_count=0, **fields):
    rolls = [{"partner": f"Partner {index}", "result": "win"} for index in range(roll_count)]
    return {"date": TODAY, "durationMin": 60, "rolls": rolls} | fields


async def put_log(client, log_id=None, **fields):
    return await client.put(f"/training-logs/{log_id or uuid4()}", json=build_log_body(**fields))


async def save_log(client, log_id=None, **fields):
    return parse_json(await put_log(client, log_id, **fields))


async def save_logs_on(client, *dates):
    return [await save_log(client, date=date) for date in dates]


async def get_progress(client, local_date=TODAY):
    return await client.get_json("/progress", localDate=local_date)


async def get_xp(client):
    return (await get_progress(client))["xp"]


async def get_statistics(client):
    return await client.get_json("/progress/statistics", localDate=TODAY)


async def get_skill_points(client):
    return {skill["system"]: skill["points"] for skill in (await get_statistics(client))["skills"]}
