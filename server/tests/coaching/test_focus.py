import pytest

from tests.support.api import parse_error
from tests.support.coaching import post_focus


async def list_focus(client):
    return [
        (focus["weekStart"], focus["area"])
        for focus in await client.get_items("/focus-assignments")
    ]


async def test_latest_focus_of_a_week_wins(coach, student):
    await post_focus(coach, [student], "mount")

    await post_focus(coach, [student], "escapes")

    assert await list_focus(student) == [("2027-01-11", "escapes")]


async def test_each_week_keeps_its_own_focus(coach, student):
    await post_focus(coach, [student], "mount", "2027-01-17")
    await post_focus(coach, [student], "escapes", "2027-01-18")

    assert await list_focus(student) == [("2027-01-18", "escapes"), ("2027-01-11", "mount")]


@pytest.mark.parametrize(
    ("area", "expected_system"),
    [
        ("guard_retention", "guard_retention"),
        (" Guard Retention", "guard_retention"),
        ("Breathing", None),
    ],
)
async def test_area_is_a_system_or_free_text(coach, student, area, expected_system):
    await post_focus(coach, [student], area)

    [focus] = await student.get_items("/focus-assignments")

    assert focus["system"] == expected_system


async def test_repeated_assignment_notifies_once(coach, student):
    await post_focus(coach, [student, student])
    await post_focus(coach, [student])

    [notification] = await student.get_items("/notifications")

    assert notification["content"]["kind"] == "focus_assigned"


async def test_student_of_another_gym_fails_the_whole_assignment(api, coach, student):
    outsider = await api.create_member(await api.create_coach())

    response = await post_focus(coach, [student, outsider])

    assert parse_error(response) == (404, "not_found")
    assert await list_focus(student) == []
