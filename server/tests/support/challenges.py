from uuid import uuid4

from tests.support.api import parse_json
from tests.support.classroom import create_video
from tests.support.media import upload_video


async def put_challenge(coach, video, challenge_id=None, **fields):
    body = {"weekStart": "2027-01-11", "title": "50 hip escapes", "points": 40}
    path = f"/challenges/{challenge_id or uuid4()}"
    return await coach.put(path, json=body | {"videoId": video["id"]} | fields)


async def create_challenge(coach, video=None, **fields):
    return parse_json(await put_challenge(coach, video or await create_video(coach), **fields))


async def put_entry(client, challenge, media, **fields):
    body = {"mediaId": media["id"]} | fields
    return await client.put(f"/challenges/{challenge['id']}/entry", json=body)


async def create_entry(client, challenge, **fields):
    media = await upload_video(client, "clip")
    return parse_json(await put_entry(client, challenge, media, **fields))
