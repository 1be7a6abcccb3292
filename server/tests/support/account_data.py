from tests.support.api import parse_json


async def get_membership_path(client):
    return f"/gyms/{(await client.get_json('/me'))['gym']['id']}/membership"


async def leave_gym(client):
    parse_json(await client.delete(await get_membership_path(client)))


async def join_gym(client, coach):
    body = {"inviteCode": coach.invite_code, "role": "student", "displayName": "Alex Martin"}
    parse_json(await client.post("/gyms/join", json=body))


async def delete_account(client):
    parse_json(await client.delete("/me"))


async def export_sections(client):
    return (await client.get_json("/me/export"))["sections"]
