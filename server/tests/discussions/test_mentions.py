import pytest

from tests.support.api import parse_json
from tests.support.classroom import post_purchase, update_classroom
from tests.support.discussions import (
    create_post,
    create_reply,
    get_post,
    list_post_notification_kinds,
)
from underhook.features.discussions.rules import find_mentioned_names


def build_mention(user, body="Ask @Sam Lee."):
    return {"body": body, "mentionedUserIds": [user.id]}


async def list_candidate_names(client, coach, search=""):
    people = await client.get_items(f"/classrooms/{coach.id}/mention-candidates", search=search)
    return [person["displayName"] for person in people]


@pytest.mark.parametrize(
    ("search", "expected"),
    [
        ("eleonore c", ["Éléonore Côté"]),
        ("ÉLÉ", ["Éléonore Côté", "Éléonore Roy"]),
        ("eleonore r", ["Éléonore Roy"]),
        ("%", []),
    ],
)
async def test_autocomplete_matches_word_prefixes_without_accents(api, coach, search, expected):
    await api.create_member(coach, "Éléonore Côté")
    await api.create_member(coach, "Éléonore Roy")

    assert await list_candidate_names(coach, coach, search) == expected


async def test_autocomplete_lists_the_classrooms_coach_and_the_authors_own_gym(api, student):
    other_coach = await api.create_coach("Diego Silva")
    await api.create_member(other_coach, "Hidden Member")
    await update_classroom(other_coach, isListed=True)
    parse_json(await post_purchase(student, other_coach))

    assert await list_candidate_names(student, other_coach) == ["Diego Silva", "Camille Roy"]


async def test_autocomplete_keeps_a_coach_whose_name_sorts_past_the_limit(api, author, coach):
    for index in range(9):
        await api.create_member(coach, f"Ana {index}")

    names = await list_candidate_names(author, coach)

    assert names == ["Camille Roy", *(f"Ana {index}" for index in range(7))]


async def test_autocomplete_omits_a_blocked_member(author, reader, coach):
    await author.put(f"/blocked-members/{reader.id}")

    assert await list_candidate_names(author, coach) == ["Camille Roy"]


async def test_mention_notifies_once_across_edits(author, reader, coach):
    post = await create_post(author, coach, **build_mention(reader))

    parse_json(await author.put(f"/posts/{post['id']}", json=build_mention(reader, "Hi @Sam Lee")))

    assert await list_post_notification_kinds(reader) == ["post_mentioned"]


async def test_mention_added_by_an_edit_notifies(author, reader, post):
    await author.put(f"/posts/{post['id']}", json=build_mention(reader))

    assert await list_post_notification_kinds(reader) == ["post_mentioned"]


async def test_notification_holds_no_text_of_the_post(author, reader, coach):
    await create_post(author, coach, **build_mention(reader, "@Sam Lee paid detail"))

    assert "paid detail" not in (await reader.get("/notifications")).text


async def test_member_without_access_is_not_notified(api, coach):
    member = await api.create_member(coach, "Sam Lee")

    await create_post(coach, coach, **build_mention(member))

    assert await list_post_notification_kinds(member) == []


async def test_mention_by_a_blocked_member_does_not_notify(author, reader, coach):
    await reader.put(f"/blocked-members/{author.id}")

    await create_post(author, coach, **build_mention(reader))

    assert await list_post_notification_kinds(reader) == []


async def test_mentioned_follower_is_notified_once(author, coach, post):
    await create_reply(coach, coach, post, **build_mention(author, "@Alex Martin yes"))

    assert await list_post_notification_kinds(author) == ["post_mentioned"]


async def test_mention_follows_a_changed_name(author, reader, coach):
    post = await create_post(author, coach, **build_mention(reader))

    await reader.patch("/me", json={"displayName": "Samuel Lee"})

    assert (await get_post(author, post))["body"] == "Ask @Samuel Lee."


async def test_user_of_another_gym_is_not_mentioned(api, coach):
    stranger = await api.create_coach("Sam Lee")

    post = await create_post(coach, coach, **build_mention(stranger))

    assert post["mentions"] == []


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("@Sam Lee, hi", {"Sam Lee"}),
        ("@Samuel", set()),
        ("me@Sam", set()),
        ("(@J. (Jo))", {"J. (Jo)"}),
    ],
)
def test_mention_is_the_longest_whole_name(body, expected):
    assert find_mentioned_names(body, ["Sam", "Sam Lee", "J. (Jo)"]) == expected
