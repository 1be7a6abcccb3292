from datetime import timedelta

from sqlalchemy import select

from tests.support.api import parse_error
from underhook.features.accounts.models import AuthSession
from underhook.features.accounts.service import delete_expired_auth_records


async def test_sign_out_revokes_the_token(student):
    await student.post("/auth/sign-out")

    assert parse_error(await student.get("/me")) == (401, "unauthenticated")


async def test_sign_out_keeps_other_devices_signed_in(api, student):
    second_device = await api.sign_in(student.email)

    await student.post("/auth/sign-out")

    assert (await second_device.get("/me")).status_code == 200


async def test_active_user_stays_signed_in(student, clock):
    clock.shift(timedelta(days=80))
    await student.get("/me")
    clock.shift(timedelta(days=80))

    assert (await student.get("/me")).status_code == 200


async def test_token_expires_after_90_idle_days(student, clock):
    clock.shift(timedelta(days=91))

    assert parse_error(await student.get("/me")) == (401, "unauthenticated")


async def test_malformed_token_is_refused(api):
    response = await api.anonymous.get("/me", headers={"Authorization": "Bearer abc"})

    assert parse_error(response) == (401, "unauthenticated")


async def test_cleanup_deletes_only_expired_auth_sessions(api, context, clock):
    await api.sign_in()
    clock.shift(timedelta(days=91))
    active_user = await api.sign_in()

    await delete_expired_auth_records(context)

    async with context.database.begin_transaction() as session:
        user_ids = await session.scalars(select(AuthSession.user_id))
    assert [str(user_id) for user_id in user_ids] == [active_user.id]
