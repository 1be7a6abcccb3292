import asyncio
from uuid import uuid4

import pytest

from tests.support.api import parse_error, parse_json
from tests.support.classroom import create_label, grant_access, post_purchase
from tests.support.discussions import (
    create_post,
    create_reply,
    create_video_post,
    get_post,
    list_post_bodies,
    list_post_notification_kinds,
    put_flag,
    send_post,
)
from tests.support.media import upload_video


async def test_post_sent_twice_at_once_is_stored_once(author, coach):
    post_id = str(uuid4())

    responses = await asyncio.gather(*(send_post(author, coach, id=post_id) for _ in range(2)))

    assert [response.status_code for response in responses] == [201, 201]
    assert await list_post_bodies(coach, coach) == ["Is my frame too late?"]


async def test_edit_stands_after_a_late_retry_of_the_creation(author, coach, post):
    await author.put(f"/posts/{post['id']}", json={"body": "Solved"})

    await send_post(author, coach, id=post["id"])

    assert await list_post_bodies(coach, coach) == ["Solved"]


async def test_post_without_text_or_video_is_refused(author, coach):
    assert parse_error(await send_post(author, coach, body=" \n")) == (422, "invalid_request")


async def test_video_of_a_post_streams(context, author, reader, coach):
    post = await create_video_post(context, author, coach, body="")

    stream = await reader.get_json(f"/posts/{post['id']}/stream")

    assert (await reader.get(stream["url"])).text.startswith("#EXTM3U")


async def test_upload_of_another_member_is_refused(author, reader, coach):
    media = await upload_video(reader, "clip")

    assert parse_error(await send_post(author, coach, mediaId=media["id"])) == (404, "not_found")


@pytest.mark.usefixtures("post")
async def test_category_filters_posts(coach):
    category = await create_label(coach, "Wins", "categories")
    await create_post(coach, coach, body="First sweep", categoryId=category["id"])

    assert await list_post_bodies(coach, coach, categoryId=category["id"]) == ["First sweep"]


async def test_deleting_a_category_loses_no_post(coach):
    category = await create_label(coach, "Wins", "categories")
    post = await create_post(coach, coach, categoryId=category["id"])

    await coach.delete(f"/classroom/labels/categories/{category['id']}")

    assert (await get_post(coach, post))["category"] is None


async def test_category_of_another_classroom_is_refused(api, coach):
    category = await create_label(await api.create_coach(), "Wins", "categories")

    assert parse_error(await send_post(coach, coach, categoryId=category["id"])) == (
        404,
        "not_found",
    )


async def test_pinned_post_precedes_newer_posts_across_pages(coach, post):
    await create_post(coach, coach, body="Newer")
    await put_flag(coach, post, "pinned")

    first_page = await coach.get_json(f"/classrooms/{coach.id}/posts", limit=1)

    assert first_page["items"][0]["body"] == "Is my frame too late?"
    assert await list_post_bodies(coach, coach, cursor=first_page["nextCursor"]) == ["Newer"]


async def test_search_finds_a_post_by_its_reply(coach, post):
    await create_post(coach, coach, body="Unrelated")
    await create_reply(coach, coach, post, body="Bloque l’épaule")

    assert await list_post_bodies(coach, coach, search="EPAULE") == ["Is my frame too late?"]


async def test_unanswered_filter_lists_member_posts_without_a_coach_reply(author, coach, post):
    await create_post(author, coach, body="Which grip?")
    await create_post(coach, coach, body="Welcome")
    await create_reply(coach, coach, post)

    assert await list_post_bodies(coach, coach, isUnanswered=True) == ["Which grip?"]


async def test_post_counts_replies_and_marks_a_coach_reply(author, coach, post):
    await create_reply(author, coach, post)
    await create_reply(coach, coach, post)

    updated_post = await get_post(author, post)

    assert (updated_post["replyCount"], updated_post["hasCoachReply"]) == (2, True)


async def test_reply_to_a_reply_is_refused(coach, post):
    reply = await create_reply(coach, coach, post)

    assert parse_error(await send_post(coach, coach, parentPostId=reply["id"])) == (
        404,
        "not_found",
    )


async def test_reply_through_another_classroom_is_refused(api, author, post):
    other_coach = await api.create_coach("Diego Silva")

    response = await send_post(other_coach, other_coach, parentPostId=post["id"])

    assert parse_error(response) == (404, "not_found")
    assert (await get_post(author, post))["replyCount"] == 0


async def test_reply_notifies_the_earlier_participants(author, reader, coach, post):
    await create_reply(reader, coach, post)

    await create_reply(coach, coach, post)

    assert await list_post_notification_kinds(author) == ["post_replied", "post_replied"]
    assert await list_post_notification_kinds(reader) == ["post_replied"]


async def test_reading_a_notification_marks_those_of_its_thread_as_read(author, coach, post):
    other_post = await create_post(author, coach)
    for parent_post in (other_post, post, post):
        await create_reply(coach, coach, parent_post)
    items = parse_json(await author.get("/notifications"))["items"]
    notification = next(item for item in items if item["content"].get("postId") == post["id"])

    await author.post(f"/notifications/{notification['id']}/read")

    items = parse_json(await author.get("/notifications"))["items"]
    assert [item["content"]["postId"] for item in items if item["readAt"]] == [post["id"]] * 2


async def test_unfollowed_post_sends_no_reply_notification(author, coach, post):
    await put_flag(author, post, "followed", False)

    await create_reply(coach, coach, post)

    assert await list_post_notification_kinds(author) == []


async def test_repeated_like_counts_once(reader, post):
    await put_flag(reader, post, "liked")
    await put_flag(reader, post, "liked")

    liked_post = await get_post(reader, post)

    assert (liked_post["likeCount"], liked_post["isLiked"]) == (1, True)


async def test_coach_removes_a_post_with_its_replies(author, coach, post):
    reply = await create_reply(author, coach, post)

    parse_json(await coach.delete(f"/posts/{post['id']}"))

    assert parse_error(await author.get(f"/posts/{reply['id']}")) == (404, "not_found")


@pytest.mark.parametrize(
    ("method", "route", "body"),
    [("PUT", "", {"body": "Mine"}), ("DELETE", "", None), ("PUT", "/pinned", {"isEnabled": True})],
)
async def test_subscriber_cannot_change_the_post_of_another(reader, post, method, route, body):
    response = await reader.request(method, f"/posts/{post['id']}{route}", json=body)

    assert parse_error(response) == (403, "forbidden")


async def test_id_of_another_authors_post_is_refused(reader, coach, post):
    assert parse_error(await send_post(reader, coach, id=post["id"])) == (404, "not_found")


@pytest.mark.parametrize(
    "route",
    [
        "/classrooms/{coachId}/posts",
        "/classrooms/{coachId}/posts?search=frame",
        "/posts/{id}",
        "/posts/{id}/replies",
        "/posts/{id}/stream",
    ],
)
async def test_no_route_yields_a_post_after_access_ends(clock, author, post, route):
    clock.move_to("2027-02-14T06:00:00+00:00")

    assert parse_error(await author.get(route.format(**post))) == (403, "subscription_required")


async def test_follower_whose_access_ended_is_not_notified(clock, student, coach):
    await grant_access(coach, student, last_date="2027-01-13")
    post = await create_post(student, coach)
    clock.move_to("2027-01-15T00:00:00+00:00")

    await create_reply(coach, coach, post)

    assert await list_post_notification_kinds(student) == []


async def test_post_of_a_blocked_member_is_hidden(author, reader, coach, post):
    await reader.put(f"/blocked-members/{author.id}")

    assert await list_post_bodies(reader, coach) == []
    assert parse_error(await reader.get(f"/posts/{post['id']}")) == (404, "not_found")


async def test_reply_of_a_blocked_member_is_hidden(author, reader, coach, post):
    await create_reply(reader, coach, post)

    await author.put(f"/blocked-members/{reader.id}")

    assert await author.get_items(f"/posts/{post['id']}/replies") == []
    assert (await get_post(author, post))["replyCount"] == 0


async def test_author_from_another_gym_can_be_blocked(api, reader, coach):
    visitor = await api.create_coach("Diego Silva")
    parse_json(await post_purchase(visitor, coach))
    post = await create_post(visitor, coach)

    parse_json(await reader.put(f"/posts/{post['id']}/author-block"))

    assert await list_post_bodies(reader, coach) == []
