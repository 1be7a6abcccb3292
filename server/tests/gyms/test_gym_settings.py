import pytest

from tests.support.api import parse_json
from tests.support.schedule import create_class, get_class


async def test_members_see_the_new_gym_name(coach, student):
    await coach.patch("/gym", json={"name": " Eastside  BJJ "})

    assert (await student.get_json("/me"))["gym"]["name"] == "Eastside BJJ"


async def test_omitted_settings_keep_their_values(coach):
    await coach.patch("/gym", json={"showBeltProgress": False})

    gym = parse_json(await coach.patch("/gym", json={"name": "Eastside BJJ"}))

    assert (gym["timeZone"], gym["showBeltProgress"]) == ("America/Toronto", False)


async def test_class_keeps_its_wall_clock_time_in_a_new_time_zone(coach):
    class_session = await create_class(coach, startTime="18:00")

    await coach.patch("/gym", json={"timeZone": "America/Vancouver"})

    moved_class = await get_class(coach, class_session)
    assert (moved_class["startTime"], moved_class["startsAt"]) == ("18:00", "2027-01-14T02:00:00Z")


@pytest.mark.parametrize("changes", [{"name": " "}, {"name": "a" * 61}, {"timeZone": "Toronto"}])
async def test_invalid_setting_is_refused(coach, changes):
    response = await coach.patch("/gym", json=changes)

    assert response.json()["fieldErrors"].keys() == changes.keys()


@pytest.mark.parametrize(
    ("search", "expected_ids"),
    [
        ("São Paulo", ["America/Sao_Paulo"]),
        ("montréal", ["America/Montreal"]),
        ("America/New_York", ["America/New_York"]),
        ("france", ["Europe/Paris"]),
        ("atlantis", []),
    ],
)
async def test_time_zone_search(coach, search, expected_ids):
    time_zones = await coach.get_items("/time-zones", search=search)

    assert [zone["id"] for zone in time_zones] == expected_ids


async def test_time_zone_has_city_country_and_current_offset(coach):
    time_zones = await coach.get_items("/time-zones")

    assert {
        "id": "America/St_Johns",
        "city": "St Johns",
        "country": "Canada",
        "utcOffsetMin": -210,
    } in time_zones
