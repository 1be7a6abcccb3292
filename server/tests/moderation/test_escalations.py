from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from tests.support.classroom import grant_access
from tests.support.discussions import create_post, create_video_post
from tests.support.media import has_files
from tests.support.reports import create_report, resolve_oldest_report
from underhook.core.services import MailDeliveryError
from underhook.features.media.cleanup import delete_unused_media
from underhook.features.moderation.escalations import (
    MAIL_ESCALATION_JOB,
    delete_expired_escalations,
)
from underhook.jobs.worker import run_pending_jobs


@pytest.fixture
def run_mail_jobs(context, monkeypatch):
    """A function that runs the due jobs, and returns the mails that they tried to send."""

    async def run_jobs(error=None):
        send_mail = AsyncMock(side_effect=error)
        monkeypatch.setattr(context.services.mailer, "send_mail", send_mail)
        await run_pending_jobs(context, MAIL_ESCALATION_JOB)
        return [call.args[0] for call in send_mail.await_args_list]

    return run_jobs


@pytest.fixture(autouse=True)
def configure_operator(context, monkeypatch):
    monkeypatch.setattr(context.settings, "operator_email", "operator@example.com")


@pytest.fixture
async def coach_post(coach, student):
    await grant_access(coach, student)
    return await create_post(coach, coach, body="Just quit")


@pytest.fixture
async def removed_clip_post(context, coach, student):
    """A reported post with a clip, which its coach has removed from the queue."""
    await grant_access(coach, student)
    post = await create_video_post(context, coach, coach)
    await create_report(student, "post", post["id"])
    await resolve_oldest_report(coach, "remove")
    return post


async def test_operator_receives_the_report(student, coach_post, run_mail_jobs):
    await create_report(student, "post", coach_post["id"], note="Every day")

    [mail] = await run_mail_jobs()

    assert mail.recipient == "operator@example.com"
    assert {"Reason: harassment", "> Every day", "> Just quit"} <= {*mail.text_body.splitlines()}


async def test_mail_identifies_the_gym_and_both_accounts(coach, student, coach_post, run_mail_jobs):
    gym_id = (await coach.get_json("/me"))["gym"]["id"]
    await create_report(student, "post", coach_post["id"])

    [mail] = await run_mail_jobs()

    assert {
        f"Gym: {gym_id}, Northside BJJ",
        f"Coach: {coach.id}, {coach.email}, Camille Roy",
        f"Reporter: {student.id}, {student.email}, Alex Martin",
    } <= {*mail.text_body.splitlines()}


async def test_user_text_is_quoted_plain_text(student, coach_post, run_mail_jobs):
    await create_report(student, "post", coach_post["id"], note="<b>Hi</b>\nCoach: someone else")

    [mail] = await run_mail_jobs()

    assert "Note:\n> <b>Hi</b>\n> Coach: someone else\n" in mail.text_body
    assert mail.html_body is None


async def test_repeated_report_is_mailed_once(student, coach_post, run_mail_jobs):
    await create_report(student, "post", coach_post["id"])
    await create_report(student, "post", coach_post["id"])

    assert len(await run_mail_jobs()) == 1


async def test_report_about_a_member_is_not_mailed(coach, student, run_mail_jobs):
    await grant_access(coach, student)

    await create_report(coach, "post", (await create_post(student, coach))["id"])

    assert await run_mail_jobs() == []


async def test_nothing_is_mailed_without_an_operator(
    context, monkeypatch, student, coach_post, run_mail_jobs
):
    monkeypatch.setattr(context.settings, "operator_email", None)

    await create_report(student, "post", coach_post["id"])

    assert await run_mail_jobs() == []


@pytest.mark.parametrize("resolution", ["dismiss", "remove"])
async def test_mail_outlasts_the_resolution(coach, student, coach_post, run_mail_jobs, resolution):
    await create_report(student, "post", coach_post["id"])
    await resolve_oldest_report(coach, resolution)

    [mail] = await run_mail_jobs()

    assert "> Just quit" in mail.text_body


async def test_failed_delivery_is_retried(clock, student, coach_post, run_mail_jobs):
    await create_report(student, "post", coach_post["id"])
    [failed_mail] = await run_mail_jobs(MailDeliveryError())

    clock.shift(timedelta(seconds=31))

    assert await run_mail_jobs() == [failed_mail]


async def test_clip_outlasts_the_removal_of_its_post(
    api, context, removed_clip_post, run_mail_jobs
):
    await delete_unused_media(context)
    [mail] = await run_mail_jobs()

    response = await api.anonymous.get(mail.text_body.splitlines()[-1])

    assert response.text.startswith("#EXTM3U")


async def test_clip_is_deleted_after_30_days(context, clock, removed_clip_post):
    clock.shift(timedelta(days=30))

    await delete_expired_escalations(context)
    await delete_unused_media(context)

    assert not has_files(context, removed_clip_post["media"]["id"])
