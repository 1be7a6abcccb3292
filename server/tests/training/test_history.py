import pytest

from dev.statement_recorder import record_statements
from tests.support.api import parse_error
from tests.support.training import save_log, save_logs_on


async def list_dates(client, **params):
    return [log["date"] for log in await client.get_items("/training-logs", **params)]


async def test_history_lists_the_newest_date_first(student):
    await save_logs_on(student, "2027-01-11", "2027-01-13", "2027-01-12")

    assert await list_dates(student) == ["2027-01-13", "2027-01-12", "2027-01-11"]


async def test_coach_history_excludes_student_logs(coach, student):
    await save_log(student)

    assert await list_dates(coach) == []


async def test_next_page_is_unaffected_by_a_new_log(student):
    await save_logs_on(student, "2027-01-10", "2027-01-11", "2027-01-12")
    first_page = await student.get_json("/training-logs", limit=2)
    await save_log(student, date="2027-01-13")

    assert await list_dates(student, cursor=first_page["nextCursor"]) == ["2027-01-10"]


@pytest.mark.parametrize("cursor", ["%%%", "é", "NQ==", "WzEsMiwzXQ=="])
async def test_malformed_cursor_is_refused(student, cursor):
    response = await student.get("/training-logs", params={"cursor": cursor})

    assert parse_error(response) == (422, "invalid_request")


async def test_date_range_includes_both_ends(student):
    await save_logs_on(student, "2027-01-09", "2027-01-10", "2027-01-11", "2027-01-12")

    dates = await list_dates(student, startDate="2027-01-10", endDate="2027-01-11")

    assert dates == ["2027-01-11", "2027-01-10"]


@pytest.mark.parametrize("search", ["ELEONORE", "couldn't", "knee cut", "50%", "%"])
async def test_search_matches_notes_and_partners_literally(student, search):
    rolls = [{"partner": "Éléonore", "result": "loss", "notes": "Knee-cut at 50%"}]
    await save_log(student, date="2027-01-12", notes="Couldn’t escape", rolls=rolls)
    await save_log(student, date="2027-01-13", notes="500 hip escapes")

    assert await list_dates(student, search=search) == ["2027-01-12"]


async def test_search_matches_tagged_systems(student):
    await save_log(student, date="2027-01-12", struggledWith=["side_control"])
    await save_log(student, date="2027-01-13", wentWell=["mount"])

    assert await list_dates(student, search="side", searchSystems="side_control") == ["2027-01-12"]


@pytest.mark.parametrize("log_count", [1, 20])
async def test_history_statement_count_is_constant(student, context, log_count):
    await save_logs_on(student, *["2027-01-13"] * log_count)

    with record_statements(context) as statements:
        await student.get_items("/training-logs")

    assert len(statements) == 4
