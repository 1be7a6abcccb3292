import asyncio

import pytest

from tests.support.api import parse_error, parse_json
from tests.support.assistant import post_question, set_consent
from tests.support.challenges import create_challenge, create_entry
from tests.support.chat import create_conversation, list_bodies, store_message
from tests.support.classroom import grant_access, post_purchase, update_classroom
from tests.support.discussions import create_post, create_reply, list_post_bodies
from tests.support.notifications import list_notification_kinds
from tests.support.reports import create_report, post_report, post_resolution, resolve_oldest_report
from tests.support.training import get_xp, save_log
from underhook.features.feedback.advice import GENERATE_ADVICE_JOB
from underhook.jobs.worker import run_pending_jobs


@pytest.fixture
async def author(api, coach):
    return await api.create_member(coach, "Sam Lee")


@pytest.fixture
async def conversation(author, student):
    return await create_conversation(author, student)


@pytest.fixture
def store_insult(context):
    async def store(sender, conversation):
        return (await store_message(context, sender, conversation, "Just quit")).split("/")[-1]

    return store


@pytest.fixture
async def message_id(store_insult, author, conversation):
    return await store_insult(author, conversation)


async def test_queue_shows_the_content_and_both_people(coach, student, message_id):
    await create_report(student, "message", message_id, note="Every day")

    [report] = await coach.get_items("/reports")

    assert (report["text"], report["note"]) == ("Just quit", "Every day")
    assert report["author"]["displayName"] == "Sam Lee"
    assert report["reporter"]["displayName"] == "Alex Martin"


async def test_dashboard_counts_open_reports(coach, student, message_id):
    await create_report(student, "message", message_id)

    assert (await coach.get_json("/dashboard"))["openReportCount"] == 1


async def test_concurrent_repeats_notify_the_coach_once(coach, student, message_id):
    await asyncio.gather(*(create_report(student, "message", message_id) for _ in range(2)))

    assert (await list_notification_kinds(coach)).count("report_received") == 1


async def test_own_content_is_refused(author, message_id):
    assert parse_error(await post_report(author, "message", message_id)) == (403, "forbidden")


async def test_post_needs_access_to_its_classroom(coach, student):
    post = await create_post(coach, coach)

    response = await post_report(student, "post", post["id"])

    assert parse_error(response) == (403, "subscription_required")


async def test_answer_of_another_user_is_hidden(student, author):
    await set_consent(author)
    exchange = parse_json(await post_question(author))

    response = await post_report(student, "assistant_answer", exchange["id"])

    assert parse_error(response) == (404, "not_found")


async def test_copy_outlasts_deletion_by_the_author(
    coach, student, author, conversation, message_id
):
    await create_report(student, "message", message_id)

    parse_json(await author.delete(f"{conversation['path']}/messages/{message_id}"))

    assert [report["text"] for report in await coach.get_items("/reports")] == ["Just quit"]


async def test_reported_coach_does_not_see_the_reporter(store_insult, coach, student, author):
    group = await create_conversation(coach, student, author, name="Team")
    await create_report(student, "message", await store_insult(coach, group))

    [report] = await coach.get_items("/reports")

    assert report["reporter"] is None


async def test_post_is_reported_to_the_coach_of_its_classroom(api, coach, student):
    other_coach = await api.create_coach("Diego Silva")
    await update_classroom(other_coach, isListed=True)
    parse_json(await post_purchase(student, other_coach))

    await create_report(student, "post", (await create_post(other_coach, other_coach))["id"])

    assert len(await other_coach.get_items("/reports")) == 1
    assert await coach.get_items("/reports") == []


async def test_dismissal_keeps_the_content(coach, student, conversation, message_id):
    await create_report(student, "message", message_id)

    await resolve_oldest_report(coach, "dismiss")

    assert await list_bodies(student, conversation) == ["Just quit"]


async def test_resolution_closes_every_report_of_the_content(coach, student, author):
    await grant_access(coach, student, author)
    post = await create_post(coach, coach)
    await create_report(student, "post", post["id"])
    await create_report(author, "post", post["id"])

    await resolve_oldest_report(coach, "dismiss")

    assert await coach.get_items("/reports") == []


async def test_repeated_resolution_succeeds(coach, student, message_id):
    await create_report(student, "message", message_id)
    [report] = await coach.get_items("/reports")
    await resolve_oldest_report(coach, "remove")

    assert (await post_resolution(coach, report, "remove")).status_code == 204


async def test_removal_erases_a_message(coach, student, conversation, message_id):
    await create_report(student, "message", message_id)

    await resolve_oldest_report(coach, "remove")

    assert await list_bodies(student, conversation) == [None]


async def test_removal_deletes_a_post(coach, student, author):
    await grant_access(coach, student, author)
    await create_report(student, "post", (await create_post(author, coach))["id"])

    await resolve_oldest_report(coach, "remove")

    assert await list_post_bodies(student, coach) == []


async def test_removal_deletes_a_reply(coach, student, author):
    await grant_access(coach, student, author)
    post = await create_post(student, coach)
    await create_report(student, "reply", (await create_reply(author, coach, post))["id"])

    await resolve_oldest_report(coach, "remove")

    assert await student.get_items(f"/posts/{post['id']}/replies") == []


async def test_removal_of_an_entry_revokes_its_xp(coach, student, author):
    entry = await create_entry(author, await create_challenge(coach))
    await create_report(student, "challenge_entry", entry["id"])

    await resolve_oldest_report(coach, "remove")

    assert await get_xp(author) == 0


async def test_removal_deletes_an_answer(coach, student):
    await set_consent(student)
    await create_report(student, "assistant_answer", parse_json(await post_question(student))["id"])

    await resolve_oldest_report(coach, "remove")

    assert await student.get_items("/assistant/exchanges") == []


async def test_removal_deletes_advice(context, coach, student):
    await set_consent(student)
    log = await save_log(student)
    parse_json(await student.post(f"/feedback/{log['id']}/advice"))
    await run_pending_jobs(context, GENERATE_ADVICE_JOB)
    await create_report(student, "advice", log["id"])

    await resolve_oldest_report(coach, "remove")

    assert [feedback["advice"] for feedback in await student.get_items("/feedback")] == [None]
