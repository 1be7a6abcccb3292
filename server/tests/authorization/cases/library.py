from uuid import uuid4

from tests.authorization.matrix import register_case, register_own_data_case
from tests.support.classroom import create_item, grant_access, put_note, put_progress, put_video

SUBSCRIBER_ONLY = {"allowed": "student", "other_coach": 404, "other_member": 404}
OWNER_ONLY = {"allowed": "coach", "other_coach": 404, "other_member": 403}


def register_video_case(operation, outcomes, send):
    """Register `send(client, video)` on a paid item to which the student has access."""

    @register_case(operation, **outcomes)
    async def arrange_request(scenario):
        video = await create_item(scenario.coach)
        await grant_access(scenario.coach, scenario.student)
        return lambda client: send(client, video)


def build_sender(method, route="", **request):
    return lambda client, video: client.request(method, f"/videos/{video['id']}{route}", **request)


async def create_note(scenario):
    video, note_id = await create_item(scenario.coach, isFreePreview=True), uuid4()
    await put_note(scenario.student, video, note_id)
    return video, note_id


register_own_data_case("list_videos", "GET", "/videos")
register_video_case("get_video", SUBSCRIBER_ONLY, build_sender("GET"))
register_video_case("get_video_stream", SUBSCRIBER_ONLY, build_sender("GET", "/stream"))
register_video_case("get_video_placement", SUBSCRIBER_ONLY, build_sender("GET", "/placement"))
register_video_case("list_video_notes", SUBSCRIBER_ONLY, build_sender("GET", "/notes"))
register_video_case(
    "set_video_watched", SUBSCRIBER_ONLY, build_sender("PUT", "/watched", json={"isWatched": True})
)
register_video_case(
    "save_watch_progress", SUBSCRIBER_ONLY, lambda client, video: put_progress(client, video, 60)
)
register_video_case("save_video", OWNER_ONLY, lambda client, video: put_video(client, video["id"]))
register_video_case("delete_video", OWNER_ONLY, build_sender("DELETE"))


@register_case("save_video_note", **SUBSCRIBER_ONLY)
async def arrange_save_note(scenario):
    video, note_id = await create_note(scenario)
    return lambda client: put_note(client, video, note_id)


@register_case("delete_video_note", **SUBSCRIBER_ONLY)
async def arrange_delete_note(scenario):
    _, note_id = await create_note(scenario)
    return lambda client: client.delete(f"/video-notes/{note_id}")
