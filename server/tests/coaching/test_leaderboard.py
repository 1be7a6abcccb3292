from datetime import date
from uuid import UUID, uuid4

import pytest

from tests.support.account_data import leave_gym
from tests.support.training import save_log
from underhook.features.accounts.service import lock_user
from underhook.features.xp_ledger.models import XpSourceType
from underhook.features.xp_ledger.service import Award, set_award


async def award_xp(context, member, xp, earned_on="2026-06-01"):
    async with context.database.begin_transaction() as session:
        user = await lock_user(session, UUID(member.id))
        award = Award(xp, {}, date.fromisoformat(earned_on))
        await set_award(session, user, XpSourceType.CHALLENGE, uuid4(), award)


@pytest.mark.parametrize(("student_xp", "expected"), [(3999, False), (4000, True)])
async def test_leaderboard_unlocks_at_5000_gym_xp(context, coach, student, student_xp, expected):
    await award_xp(context, coach, 1000)
    await award_xp(context, student, student_xp)

    assert (await coach.get_json("/leaderboard"))["isUnlocked"] is expected


async def test_locked_leaderboard_lists_nobody(coach, student):
    await save_log(student)

    assert await coach.get_items("/leaderboard") == []


async def test_leaderboard_stays_unlocked_when_gym_xp_falls(context, coach, student):
    await award_xp(context, student, 4990)
    log = await save_log(student)

    await student.delete(f"/training-logs/{log['id']}")

    leaderboard = await coach.get_json("/leaderboard")
    assert (leaderboard["gymXp"], leaderboard["isUnlocked"]) == (4990, True)


async def test_leaderboard_stays_unlocked_when_a_member_leaves(context, coach, student):
    await award_xp(context, student, 5000)

    await leave_gym(student)

    leaderboard = await coach.get_json("/leaderboard")
    assert (leaderboard["gymXp"], leaderboard["isUnlocked"]) == (0, True)


@pytest.mark.parametrize(
    ("period", "expected_xp"), [("week", 10), ("month", 210), ("all_time", 5210)]
)
async def test_period_selects_the_xp(context, coach, student, period, expected_xp):
    await award_xp(context, student, 5000, "2026-12-31")
    await award_xp(context, student, 200, "2027-01-10")
    await award_xp(context, student, 10, "2027-01-11")

    [entry] = await coach.get_items("/leaderboard", period=period)

    assert entry["xp"] == expected_xp


async def test_equal_xp_shares_a_rank(api, context, coach, student):
    await award_xp(context, coach, 3000)
    await award_xp(context, student, 3000)
    await award_xp(context, await api.create_member(coach), 10)

    entries = await coach.get_items("/leaderboard", period="all_time")

    assert [entry["rank"] for entry in entries] == [1, 1, 3]
