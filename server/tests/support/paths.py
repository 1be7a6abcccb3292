from uuid import uuid4

from tests.support.api import parse_json


def build_step(title="Holding low mount", **fields):
    return {"id": str(uuid4()), "title": title} | fields


async def put_path(coach, path_id=None, **fields):
    body = {"title": "Mount", "system": "mount", "steps": [build_step(), build_step("High mount")]}
    return await coach.put(f"/paths/{path_id or uuid4()}", json=body | fields)


async def create_path(coach, **fields):
    return parse_json(await put_path(coach, **fields))


async def put_completion(client, step):
    return await client.put(f"/path-steps/{step['id']}/completion")


async def delete_completion(client, step):
    return await client.delete(f"/path-steps/{step['id']}/completion")
