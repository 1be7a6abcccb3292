from tests.authorization.matrix import register_case, register_own_data_case
from tests.support.media import post_part, put_upload, start_upload, upload_image
from tests.support.media_files import build_image

OWNER_ONLY = {"allowed": "student", "other_coach": 404, "other_member": 404}

register_own_data_case("get_photo_access", "GET", "/photo-access")
register_own_data_case(
    "upload_media", "POST", "/media?purpose=avatar", files={"file": ("photo", build_image())}
)


@register_case("start_upload", **OWNER_ONLY)
async def arrange_resume_upload(scenario):
    media = await start_upload(scenario.student, 1000)
    return lambda client: put_upload(client, 1000, media_id=media["id"])


@register_case("upload_media_part", **OWNER_ONLY)
async def arrange_upload_part(scenario):
    media = await start_upload(scenario.student, 1000)
    return lambda client: post_part(client, media["id"], 0, bytes(10))


@register_case("get_media", **OWNER_ONLY)
async def arrange_get_media(scenario):
    media = await start_upload(scenario.student, 1000)
    return lambda client: client.get(f"/media/{media['id']}")


@register_case("cancel_upload", **OWNER_ONLY)
async def arrange_cancel_upload(scenario):
    media = await start_upload(scenario.student, 1000)
    return lambda client: client.delete(f"/media/{media['id']}")


@register_case("set_profile_photo", **OWNER_ONLY)
async def arrange_set_photo(scenario):
    media = await upload_image(scenario.student)
    return lambda client: client.put("/me/photo", json={"photoId": media["id"]})
