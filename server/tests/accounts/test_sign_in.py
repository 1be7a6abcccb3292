import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.support.api import parse_error, parse_json
from underhook.core.services import MailDeliveryError
from underhook.features.accounts.models import SignInCode

EMAIL = "ana@example.com"
WRONG_CODE = "0"


async def submit_wrong_codes(api, count):
    return await asyncio.gather(*(api.verify_code(EMAIL, WRONG_CODE) for _ in range(count)))


async def request_codes(api, emails):
    requests = (api.anonymous.post("/auth/request", json={"email": email}) for email in emails)
    return [response.status_code for response in await asyncio.gather(*requests)]


@pytest.fixture
def code_004217(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 4217)


async def test_email_ignores_case_and_surrounding_spaces(api):
    existing_user = await api.sign_in(EMAIL)
    code = await api.request_code("Ana@Example.com ")

    auth_session = parse_json(await api.verify_code("ana@example.com", code))

    assert auth_session["userId"] == existing_user.id


@pytest.mark.usefixtures("code_004217")
async def test_code_with_leading_zeros_is_mailed_whole(api):
    assert await api.request_code(EMAIL) == "004217"


@pytest.mark.usefixtures("code_004217")
@pytest.mark.parametrize("typed_code", ["004217", " 004 217 ", "004-217", "００４２１７"])
async def test_code_is_accepted_as_typed_or_pasted(api, typed_code):
    await api.request_code(EMAIL)

    assert (await api.verify_code(EMAIL, typed_code)).status_code == 200


@pytest.mark.usefixtures("code_004217")
async def test_code_without_its_leading_zeros_is_refused(api):
    await api.request_code(EMAIL)

    assert parse_error(await api.verify_code(EMAIL, "4217")) == (400, "sign_in_code_invalid")


async def test_right_code_is_accepted_after_four_wrong_codes(api):
    code = await api.request_code(EMAIL)
    await submit_wrong_codes(api, 4)

    assert (await api.verify_code(EMAIL, code)).status_code == 200


async def test_right_code_is_refused_after_five_wrong_codes(api):
    code = await api.request_code(EMAIL)
    await submit_wrong_codes(api, 5)

    assert parse_error(await api.verify_code(EMAIL, code)) == (400, "sign_in_code_voided")


async def test_code_expires_after_ten_minutes(api, clock):
    code = await api.request_code(EMAIL)
    clock.shift(timedelta(minutes=10, seconds=1))

    assert parse_error(await api.verify_code(EMAIL, code)) == (400, "sign_in_code_expired")


async def test_code_submitted_twice_at_once_works_once(api):
    code = await api.request_code(EMAIL)

    responses = await asyncio.gather(api.verify_code(EMAIL, code), api.verify_code(EMAIL, code))

    assert sorted(response.status_code for response in responses) == [200, 400]


async def test_new_code_voids_the_old_code(api):
    old_code = await api.request_code(EMAIL)
    await api.request_code(EMAIL)

    assert parse_error(await api.verify_code(EMAIL, old_code)) == (400, "sign_in_code_invalid")


async def test_code_is_hashed_at_rest(api, context):
    await api.request_code(EMAIL)

    async with context.database.begin_transaction() as session:
        code_hash = await session.scalar(select(SignInCode.code_hash))

    assert code_hash.startswith("$pbkdf2-sha256$")


async def test_sixth_request_in_an_hour_is_rate_limited(api):
    assert sorted(await request_codes(api, [EMAIL] * 6)) == [204, 204, 204, 204, 204, 429]


async def test_request_limit_ends_after_an_hour(api, clock):
    await request_codes(api, [EMAIL] * 5)
    clock.shift(timedelta(hours=1, seconds=1))

    assert await request_codes(api, [EMAIL]) == [204]


async def test_twenty_failures_in_a_day_block_the_right_code(api):
    await submit_wrong_codes(api, 20)
    code = await api.request_code(EMAIL)

    assert parse_error(await api.verify_code(EMAIL, code)) == (429, "rate_limited")


async def test_150_people_can_request_codes_from_one_network(api):
    emails = [f"member{index}@example.com" for index in range(150)]

    assert set(await request_codes(api, emails)) == {204}


async def test_request_does_not_reveal_whether_an_account_exists(api, student):
    known = await api.anonymous.post("/auth/request", json={"email": student.email})
    unknown = await api.anonymous.post("/auth/request", json={"email": EMAIL})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_mail_uses_the_language_of_the_account(api, context):
    coach = await api.create_coach(locale="fr-CA")

    code = await api.request_code(coach.email)

    mail = context.services.mailer.last_mail_by_recipient[coach.email]
    assert mail.subject == f"{code} est votre code Underhook"


async def test_failed_mail_delivery_is_reported(api, context, monkeypatch):
    async def fail_delivery(_mail):
        raise MailDeliveryError("Connection refused")

    monkeypatch.setattr(context.services.mailer, "send_mail", fail_delivery)

    response = await api.anonymous.post("/auth/request", json={"email": EMAIL})

    assert parse_error(response) == (503, "mail_unavailable")
