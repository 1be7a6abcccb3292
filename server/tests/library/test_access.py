import pytest

from tests.support.api import parse_error
from tests.support.classroom import create_item, create_video, grant_access, post_purchase
from tests.support.media import upload_video

VIDEO_ROUTES = ["", "/stream", "/notes", "/placement"]


async def create_viewer(api, coach, relation):
    is_in_gym = relation in ("member", "subscribed_member")
    viewer = await (api.create_member(coach) if is_in_gym else api.create_coach("Diego Silva"))
    if relation.startswith("subscribed"):
        await post_purchase(viewer, coach)
    return viewer


@pytest.mark.parametrize(
    ("create", "fields", "relation", "expected_status"),
    [
        (create_video, {"audience": "gym"}, "member", 200),
        (create_video, {"audience": "gym"}, "outsider", 404),
        (create_video, {"audience": "gym"}, "subscribed_outsider", 404),
        (create_item, {"audience": "gym"}, "subscribed_outsider", 200),
        (create_video, {"audience": "subscribers"}, "subscribed_member", 200),
        (create_item, {}, "member", 404),
        (create_item, {}, "subscribed_member", 200),
        (create_item, {}, "subscribed_outsider", 200),
        (create_item, {"isFreePreview": True}, "member", 200),
        (create_item, {"isFreePreview": True}, "outsider", 200),
        (create_video, {"isFreePreview": True}, "outsider", 404),
    ],
)
async def test_stream_access(api, coach, create, fields, relation, expected_status):
    video = await create(coach, **fields)
    viewer = await create_viewer(api, coach, relation)

    response = await viewer.get(f"/videos/{video['id']}/stream")

    assert response.status_code == expected_status


@pytest.mark.parametrize("route", VIDEO_ROUTES)
async def test_ended_subscription_asks_for_a_new_one(clock, coach, student, route):
    video = await create_item(coach)
    await grant_access(coach, student, last_date="2027-01-13")
    clock.move_to("2027-01-14T05:00:00+00:00")

    response = await student.get(f"/videos/{video['id']}{route}")

    assert parse_error(response) == (403, "subscription_required")


@pytest.mark.parametrize("search", ["", "knee"])
async def test_library_omits_paid_videos_without_access(coach, student, search):
    await create_item(coach, title="Knee shield")

    assert await student.get_items("/videos", search=search) == []


async def test_processing_video_is_listed_only_for_its_coach(coach, student):
    await create_video(coach, mediaId=(await upload_video(coach))["id"])

    assert len(await coach.get_items("/videos")) == 1
    assert await student.get_items("/videos") == []
