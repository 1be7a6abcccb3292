from tests.authorization.matrix import SUCCESS, register_case, register_own_data_case
from tests.support.challenges import create_challenge, create_entry, put_challenge, put_entry
from tests.support.media import process_videos, upload_video

GYM_ONLY = {"allowed": "student", "other_coach": 404, "other_member": SUCCESS}
COACH_ONLY = {"allowed": "coach", "other_coach": 404, "other_member": 403}


def register_challenge_case(operation, outcomes, method, route=""):
    @register_case(operation, **outcomes)
    async def arrange_request(scenario):
        challenge = await create_challenge(scenario.coach)
        return lambda client: client.request(method, f"/challenges/{challenge['id']}{route}")


register_own_data_case("list_challenges", "GET", "/challenges")
register_own_data_case("get_current_challenge", "GET", "/challenges/current")
register_challenge_case("get_challenge", GYM_ONLY, "GET")
register_challenge_case("list_challenge_entries", GYM_ONLY, "GET", "/entries")
register_challenge_case("delete_challenge", COACH_ONLY, "DELETE")


@register_case("save_challenge", **COACH_ONLY)
async def arrange_save_challenge(scenario):
    challenge = await create_challenge(scenario.coach)
    return lambda client: put_challenge(client, challenge["video"], challenge["id"])


@register_case("save_challenge_entry", allowed="student", other_coach=404, other_member=404)
async def arrange_save_entry(scenario):
    challenge = await create_challenge(scenario.coach)
    media = await upload_video(scenario.student, "clip")
    return lambda client: put_entry(client, challenge, media)


@register_case("get_challenge_entry_stream", **GYM_ONLY)
async def arrange_get_entry_stream(scenario):
    entry = await create_entry(scenario.student, await create_challenge(scenario.coach))
    await process_videos(scenario.context)
    return lambda client: client.get(f"/challenge-entries/{entry['id']}/stream")


@register_case("delete_challenge_entry", allowed="student", other_coach=404, other_member=403)
async def arrange_delete_entry(scenario):
    entry = await create_entry(scenario.student, await create_challenge(scenario.coach))
    return lambda client: client.delete(f"/challenge-entries/{entry['id']}")
