import pytest
from sqlalchemy import select

from tests.support.account_data import delete_account, list_tables_containing
from tests.support.api import parse_error, parse_json
from tests.support.children import create_child, create_parent
from tests.support.classroom import create_video, grant_access
from tests.support.games import add_to_classes, create_game, create_partner, list_class_titles
from tests.support.media import has_files
from tests.support.notifications import list_notification_kinds
from tests.support.paths import create_path, put_completion
from tests.support.schedule import create_class, join_waitlist, reserve_spot
from tests.support.training import get_progress, save_logs_on
from underhook.features.media.models import Media


async def list_media_ids(context, client):
    async with context.database.begin_transaction() as session:
        return list(await session.scalars(select(Media.id).where(Media.owner_id == client.id)))


@pytest.mark.parametrize("role", ["member", "coach"])
async def test_no_row_holds_the_id_or_the_address(context, active_users, role):
    user = active_users[role]
    assert "sign_in_codes" in await list_tables_containing(context, user.id, user.email)

    await delete_account(user)

    assert await list_tables_containing(context, user.id, user.email) == []


@pytest.mark.parametrize("role", ["member", "coach"])
async def test_no_upload_remains(context, active_users, role):
    media_ids = await list_media_ids(context, active_users[role])
    assert any(has_files(context, media_id) for media_id in media_ids)

    await delete_account(active_users[role])

    assert not any(has_files(context, media_id) for media_id in media_ids)
    assert await list_tables_containing(context, *media_ids) == []


async def test_token_of_another_device_is_revoked(api, student):
    other_device = await api.sign_in(student.email)

    await delete_account(student)

    assert parse_error(await other_device.get("/me")) == (401, "unauthenticated")


async def test_user_without_a_gym_deletes_their_account(api, context):
    user = await api.sign_in()

    await delete_account(user)

    assert await list_tables_containing(context, user.id, user.email) == []


async def test_freed_spot_goes_to_the_waitlist(api, coach, student):
    teammate = await api.create_member(coach, "Sam Lee")
    class_session = await create_class(coach, capacity=1)
    parse_json(await reserve_spot(student, class_session))
    parse_json(await join_waitlist(teammate, class_session))

    await delete_account(student)

    assert await list_notification_kinds(teammate) == ["waitlist_promoted"]


async def test_member_learns_that_the_gym_closed(coach, student):
    await delete_account(coach)

    me = await student.get_json("/me")
    assert me["gym"] is None
    assert (me["formerGymName"], me["departureReason"]) == ("Northside BJJ", "gym_closed")


async def test_member_of_a_closed_gym_keeps_logs_xp_and_streak(coach, student):
    await save_logs_on(student, "2027-01-12", "2027-01-13")
    parse_json(await put_completion(student, (await create_path(coach))["steps"][0]))
    expected = await get_progress(student)

    await delete_account(coach)

    assert await get_progress(student) == expected
    assert len(await student.get_items("/training-logs")) == 2


async def test_parent_of_a_closed_gym_keeps_children(api, coach):
    parent = await create_parent(api, coach)
    await create_child(parent)

    await delete_account(coach)

    assert [child["name"] for child in await parent.get_items("/children")] == ["Léo"]


async def test_summary_tells_a_coach_what_closes(coach, student):
    await create_video(coach)
    await grant_access(coach, student)

    summary = await coach.get_json("/me/summary")

    assert summary["ownedGym"] == {
        "name": "Northside BJJ",
        "memberCount": 1,
        "videoCount": 1,
        "subscriberCount": 1,
    }


@pytest.fixture
async def shared_game(api, coach):
    """A partner, their game, and the class of `coach` that uses it."""
    partner = await create_partner(api, coach)
    game = await create_game(partner)
    class_session = await create_class(coach)
    parse_json(await add_to_classes(coach, game, class_session))
    return partner, game, class_session


async def test_game_stays_on_the_class_of_another_gym(student, shared_game):
    partner, game, class_session = shared_game

    await delete_account(partner)

    assert await list_class_titles(student, class_session) == ["Inside knee"]
    assert (await student.get_json(f"/games/{game['id']}"))["ownerName"] is None


async def test_ownerless_game_is_deleted_with_its_last_gym(context, coach, shared_game):
    partner, game, _class_session = shared_game
    await delete_account(partner)

    await delete_account(coach)

    assert await list_tables_containing(context, game["id"]) == []
