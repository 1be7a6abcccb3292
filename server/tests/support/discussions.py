from uuid import uuid4

from tests.support.api import parse_json
from tests.support.media import process_videos, upload_video
from tests.support.notifications import list_notification_kinds


async def send_post(client, coach, **fields):
    body = {"id": str(uuid4()), "body": "Is my frame too late?"} | fields
    return await client.post(f"/classrooms/{coach.id}/posts", json=body)


async def create_post(client, coach, **fields):
    return parse_json(await send_post(client, coach, **fields))


async def create_reply(client, coach, post, **fields):
    return await create_post(client, coach, parentPostId=post["id"], **fields)


async def create_video_post(context, client, coach, **fields):
    media = await upload_video(client, "clip")
    await process_videos(context)
    return await create_post(client, coach, mediaId=media["id"], **fields)


async def get_post(client, post):
    return await client.get_json(f"/posts/{post['id']}")


async def put_flag(client, post, flag, is_enabled=True):
    return await client.put(f"/posts/{post['id']}/{flag}", json={"isEnabled": is_enabled})


async def list_post_bodies(client, coach, **params):
    posts = await client.get_items(f"/classrooms/{coach.id}/posts", **params)
    return [post["body"] for post in posts]


async def list_post_notification_kinds(client):
    return [kind for kind in await list_notification_kinds(client) if kind.startswith("post_")]
