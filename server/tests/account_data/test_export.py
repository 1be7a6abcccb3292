import re

import pytest

from tests.support.account_data import export_sections, leave_gym
from tests.support.chat import create_conversation, store_message
from tests.support.children import create_child, create_parent
from tests.support.games import add_to_classes, create_game
from tests.support.media import upload_image
from tests.support.schedule import create_class
from tests.support.training import save_log
from underhook.core.models import Base
from underhook.features.account_data.export import EXCLUSION_REASON_BY_TABLE, STATEMENT_BY_SECTION


@pytest.mark.usefixtures("app")
def test_every_table_is_either_exported_or_excluded():
    sql = " ".join(str(statement) for statement in STATEMENT_BY_SECTION.values())
    exported_tables = {"media", *re.findall(r"(?:FROM|JOIN) (\w+)", sql)}

    assert Base.metadata.tables.keys() - exported_tables == EXCLUSION_REASON_BY_TABLE.keys()


async def test_users_of_every_feature_fill_every_section(active_users):
    coach_sections = await export_sections(active_users["coach"])
    member_sections = await export_sections(active_users["member"])

    assert {*coach_sections, *member_sections} == {*STATEMENT_BY_SECTION, "uploads"}


@pytest.mark.parametrize(("role", "other_role"), [("member", "coach"), ("coach", "member")])
async def test_private_data_of_others_is_absent(active_users, student, role, other_role):
    other_user = active_users[other_role]
    private_values = [other_user.id, other_user.email, student.id, student.email]

    exported_text = str(await export_sections(active_users[role]))

    assert [value for value in private_values if value in exported_text] == []


async def test_each_log_holds_its_own_rolls(student):
    await save_log(student, date="2027-01-12", roll_count=0)
    await save_log(student, date="2027-01-13", roll_count=1)

    logs = (await export_sections(student))["trainingLogs"]

    assert [log["rolls"] for log in logs] == [
        [],
        [{"partner": "Partner 0", "result": "win", "notes": ""}],
    ]


async def test_each_class_holds_its_own_games(coach):
    await add_to_classes(coach, await create_game(coach), await create_class(coach))

    classes = (await export_sections(coach))["schedule"]

    assert [class_session["games"] for class_session in classes[:2]] == [["Inside knee"], []]


async def test_message_names_its_recipient(context, coach, student):
    await store_message(context, student, await create_conversation(student, coach))

    [message] = (await export_sections(student))["sentMessages"]

    assert (message["directChatWith"], message["body"]) == ("Camille Roy", "Oss")


async def test_child_has_no_belt_progress(api, coach):
    parent = await create_parent(api, coach)
    await create_child(parent)

    sections = await export_sections(parent)

    assert sections["children"] == [{"name": "Léo", "age": 9, "belt": "white", "stripes": 0}]


async def test_upload_url_serves_the_file(api, student):
    await upload_image(student)
    [upload] = (await export_sections(student))["uploads"]

    response = await api.anonymous.get(upload["temporaryUrl"])

    assert response.headers["content-type"] == "image/jpeg"


async def test_user_without_a_gym_exports_their_logs(student):
    await save_log(student)
    await leave_gym(student)

    assert len((await export_sections(student))["trainingLogs"]) == 1
