import asyncio
from dataclasses import replace

import pytest
from httpx import ASGITransport

from tests.support.api import Api, parse_error
from tests.support.classroom import (
    get_classroom,
    grant_access,
    post_grant,
    post_purchase,
    request_access,
    update_classroom,
)
from tests.support.notifications import list_notification_kinds
from underhook.adapters.unbound_purchase_verifier import UnboundPurchaseVerifier
from underhook.app import create_app


async def get_access(client, coach):
    return (await get_classroom(client, coach))["access"]


async def count_notifications(client, kind):
    return (await list_notification_kinds(client)).count(kind)


async def test_gym_membership_grants_nothing(coach, student):
    response = await student.get(f"/classrooms/{coach.id}/items")

    assert parse_error(response) == (403, "subscription_required")


@pytest.mark.parametrize(
    ("now", "expected"),
    [("2027-01-21T04:59:00+00:00", "active"), ("2027-01-21T05:00:00+00:00", "expired")],
)
async def test_grant_ends_with_its_last_day_in_gym_time(clock, coach, student, now, expected):
    await grant_access(coach, student, last_date="2027-01-20")

    clock.move_to(now)

    assert await get_access(student, coach) == expected


async def test_grant_to_all_members_leaves_out_the_coach(api, coach, student):
    await api.create_member(coach, "Marie Tremblay", "parent")

    await post_grant(coach, None)

    names = [row["user"]["displayName"] for row in await coach.get_items("/subscribers")]
    assert names == ["Alex Martin", "Marie Tremblay"]


async def test_grant_sent_twice_notifies_once(coach, student):
    await asyncio.gather(grant_access(coach, student), grant_access(coach, student))

    assert await count_notifications(student, "access_granted") == 1


async def test_grant_until_a_past_date_is_refused(coach, student):
    response = await post_grant(coach, [student.id], "2027-01-12")

    assert parse_error(response) == (422, "invalid_request")


async def test_revoked_grant_ends_access_at_once(coach, student):
    await grant_access(coach, student)

    await coach.delete(f"/subscribers/{student.id}/grant")

    assert await get_access(student, coach) == "expired"


async def test_revoking_a_grant_keeps_a_purchase(coach, student):
    await post_purchase(student, coach)
    await grant_access(coach, student)

    await coach.delete(f"/subscribers/{student.id}/grant")

    assert await get_access(student, coach) == "active"


async def test_subscriber_pages_split_one_persons_purchase_and_grant(coach, student):
    await post_purchase(student, coach)
    await grant_access(coach, student)
    first_page = await coach.get_json("/subscribers", limit=1)

    second_page = await coach.get_items("/subscribers", cursor=first_page["nextCursor"])

    assert [row["source"] for row in second_page] == ["purchase"]


async def test_refunded_purchase_ends_access(coach, student):
    await post_purchase(student, coach)

    await post_purchase(student, coach, isActive=False)

    assert await get_access(student, coach) == "expired"


async def test_restoring_an_old_purchase_keeps_the_current_one(coach, student):
    await post_purchase(student, coach)

    await post_purchase(student, coach, purchaseId="order-0", expiresAt="2026-06-01T00:00:00Z")

    assert await get_access(student, coach) == "active"


async def test_restoring_a_shorter_purchase_keeps_the_later_expiry(coach, student):
    await post_purchase(student, coach)

    await post_purchase(student, coach, purchaseId="order-0", expiresAt="2027-01-20T00:00:00Z")

    assert (await get_classroom(student, coach))["accessEndsAt"] == "2027-02-13T00:00:00Z"


async def test_one_purchase_unlocks_one_account(api, coach, student):
    await post_purchase(student, coach)

    response = await post_purchase(await api.create_member(coach, "Sam Lee"), coach)

    assert parse_error(response) == (409, "purchase_in_use")


async def test_server_without_a_store_binding_refuses_every_receipt(context, coach, student):
    services = replace(context.services, purchase_verifier=UnboundPurchaseVerifier())
    app = create_app(context.settings, services)
    app.state.context = replace(context, services=services)
    client = Api(ASGITransport(app)).create_client()
    client.headers = student.headers

    assert parse_error(await post_purchase(client, coach)) == (422, "purchase_invalid")


async def test_request_sent_twice_notifies_the_coach_once(coach, student):
    await asyncio.gather(request_access(student, coach), request_access(student, coach))

    assert await count_notifications(coach, "access_requested") == 1


async def test_grant_answers_the_request_of_an_outsider(api, coach):
    outsider = await api.create_coach("Diego Silva")
    await update_classroom(coach, isListed=True)
    await request_access(outsider, coach)

    await grant_access(coach, outsider)

    assert await get_access(outsider, coach) == "active"
    assert await coach.get_items("/access-requests") == []


async def test_declined_request_is_no_longer_pending(coach, student):
    await request_access(student, coach)

    await coach.delete(f"/access-requests/{student.id}")

    assert (await get_classroom(student, coach))["hasRequestedAccess"] is False


async def test_declined_request_can_be_made_again(coach, student):
    await request_access(student, coach)
    await coach.delete(f"/access-requests/{student.id}")

    await request_access(student, coach)

    assert await count_notifications(coach, "access_requested") == 2
