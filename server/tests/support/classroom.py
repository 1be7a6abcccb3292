import json
from uuid import uuid4

from tests.support.api import parse_json
from tests.support.media import process_videos, upload_video
from underhook.core.clock import get_utc_now

LINK_URL = "https://videos.example.com/lesson.mp4"


async def put_video(coach, video_id=None, **fields):
    source = {} if "mediaId" in fields else {"linkUrl": LINK_URL}
    body = {"title": "Knee shield", "audience": "gym"} | source | fields
    return await coach.put(f"/videos/{video_id or uuid4()}", json=body)


async def create_video(coach, **fields):
    """Create a video for the whole gym. It is a link by default, which needs no processing."""
    return parse_json(await put_video(coach, **fields))


async def create_uploaded_video(context, coach, content=None, **fields):
    media = await upload_video(coach, content=content)
    await process_videos(context)
    return await create_video(coach, mediaId=media["id"], **fields)


async def get_classroom(client, coach):
    return await client.get_json(f"/classrooms/{coach.id}")


async def update_classroom(coach, **fields):
    parse_json(await coach.put("/classroom", json={"title": "The Guard Lab"} | fields))


async def create_label(coach, name, kind="tabs"):
    return parse_json(await coach.put(f"/classroom/labels/{kind}/{uuid4()}", json={"name": name}))


async def put_item(coach, video, tab, **fields):
    return await coach.put(f"/classroom/items/{video['id']}", json={"tabId": tab["id"]} | fields)


async def create_item(coach, tab=None, **fields):
    """Create a subscribers-only video in `tab`, by default the first."""
    video = await create_video(coach, **{"audience": "subscribers"} | fields)
    parse_json(await put_item(coach, video, tab or (await get_classroom(coach, coach))["tabs"][0]))
    return video


async def list_item_titles(client, coach, **params):
    items = await client.get_items(f"/classrooms/{coach.id}/items", **params)
    return [item["title"] for item in items]


async def post_grant(coach, user_ids, last_date="2027-02-13"):
    body = {"userIds": user_ids, "lastDate": last_date}
    return await coach.post("/subscribers/grants", json=body)


async def grant_access(coach, *members, last_date="2027-02-13"):
    parse_json(await post_grant(coach, [member.id for member in members], last_date))


async def post_purchase(client, coach, **fields):
    receipt = {"purchaseId": "order-1", "coachId": coach.id, "expiresAt": "2027-02-13T00:00:00Z"}
    return await client.post("/purchases", json={"receipt": json.dumps(receipt | fields)})


async def put_progress(client, video, position_sec, recorded_at=None):
    body = {
        "positionSec": position_sec,
        "durationSec": 7200,
        "recordedAt": recorded_at or get_utc_now().isoformat(),
    }
    return await client.put(f"/videos/{video['id']}/progress", json=body)


async def put_note(client, video, note_id=None, **fields):
    body = {"videoId": video["id"], "positionSec": 60, "text": "Elbow in"} | fields
    return await client.put(f"/video-notes/{note_id or uuid4()}", json=body)


async def request_access(client, coach):
    return await client.put(f"/classrooms/{coach.id}/access-request")
