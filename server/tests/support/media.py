from urllib.parse import urljoin
from uuid import uuid4

from tests.support.api import parse_json
from tests.support.media_files import build_image, build_video
from underhook.features.media.processing import CONVERT_VIDEO_JOB
from underhook.jobs.worker import run_pending_jobs


async def post_media(client, purpose, content, name="upload"):
    return await client.post("/media", params={"purpose": purpose}, files={"file": (name, content)})


async def upload_image(client, purpose="avatar", content=None):
    return parse_json(await post_media(client, purpose, content or build_image()))


async def upload_video(client, purpose="library_video", content=None):
    """The video stays in status "processing" until `process_videos` runs."""
    return parse_json(await post_media(client, purpose, content or build_video()))


async def process_videos(context):
    await run_pending_jobs(context, CONVERT_VIDEO_JOB)


async def put_upload(client, size_bytes, purpose="clip", media_id=None):
    body = {"purpose": purpose, "sizeBytes": size_bytes}
    return await client.put(f"/media/{media_id or uuid4()}", json=body)


async def start_upload(client, size_bytes, **fields):
    return parse_json(await put_upload(client, size_bytes, **fields))


async def post_part(client, media_id, offset, content):
    files = {"file": ("part", content)}
    return await client.post(f"/media/{media_id}/parts", params={"offset": offset}, files=files)


async def download_stream(client, playlist_url):
    """Return the init segment and all media segments, which together are one MP4 file."""
    lines = (await client.get(playlist_url)).text.splitlines()
    names = ["init.mp4", *(line for line in lines if not line.startswith("#"))]
    return b"".join([(await client.get(urljoin(playlist_url, name))).content for name in names])


def has_files(context, media_id):
    return context.services.media_storage.get_directory(media_id).exists()
