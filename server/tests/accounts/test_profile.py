import pytest

from tests.support.api import parse_error, parse_json


@pytest.mark.parametrize(
    ("field", "value"), [("displayName", "Alexandra"), ("belt", "purple"), ("weeklyGoal", 5)]
)
async def test_profile_field_is_stored(student, field, value):
    await student.patch("/me", json={field: value})

    assert (await student.get_json("/me"))[field] == value


async def test_omitted_fields_keep_their_values(student):
    await student.patch("/me", json={"belt": "blue", "stripes": 2})

    me = parse_json(await student.patch("/me", json={"weeklyGoal": 4}))

    assert (me["belt"], me["stripes"]) == ("blue", 2)


async def test_removing_the_belt_removes_its_stripes(student):
    await student.patch("/me", json={"belt": "blue", "stripes": 2})

    me = parse_json(await student.patch("/me", json={"belt": None}))

    assert (me["belt"], me["stripes"]) == (None, 0)


async def test_pasted_name_is_cleaned(student):
    body = {"displayName": " \ufeffE\u0301le\u0301onore\u00a0 Côté\n"}

    assert parse_json(await student.patch("/me", json=body))["displayName"] == "Éléonore Côté"


@pytest.mark.parametrize("display_name", ["   ", "x" * 61])
async def test_invalid_name_is_refused_by_field(student, display_name):
    response = await student.patch("/me", json={"displayName": display_name})

    assert list(response.json()["fieldErrors"]) == ["displayName"]


async def test_coach_can_choose_french(coach):
    assert parse_json(await coach.patch("/me", json={"locale": "fr-CA"}))["locale"] == "fr-CA"


async def test_coach_can_switch_to_student_view(coach):
    me = parse_json(await coach.patch("/me", json={"activeView": "student"}))

    assert me["activeView"] == "student"


@pytest.mark.parametrize("body", [{"locale": "fr-CA"}, {"activeView": "gym"}])
async def test_student_cannot_use_coach_options(student, body):
    assert parse_error(await student.patch("/me", json=body)) == (403, "forbidden")


async def test_coach_in_student_view_keeps_their_permissions(coach):
    parse_json(await coach.patch("/me", json={"activeView": "student"}))

    assert (await coach.get("/dashboard")).status_code == 200
