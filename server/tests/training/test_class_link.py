from uuid import uuid4

from tests.support.schedule import create_class, delete_class
from tests.support.training import save_log


async def test_log_takes_the_name_of_its_class(coach, student):
    class_session = await create_class(coach)

    log = await save_log(student, classId=class_session["id"])

    assert (log["classId"], log["className"]) == (class_session["id"], "Fundamentals")


async def test_search_matches_the_class_name(coach, student):
    class_session = await create_class(coach, name="Compétition")
    log = await save_log(student, classId=class_session["id"])
    await save_log(student)

    matches = await student.get_items("/training-logs", search="competition")

    assert [match["id"] for match in matches] == [log["id"]]


async def test_unknown_class_drops_the_link(student):
    log = await save_log(student, classId=str(uuid4()))

    assert (log["classId"], log["className"]) == (None, None)


async def test_class_of_another_gym_drops_the_link(api, student):
    class_session = await create_class(await api.create_coach("Diego Silva"))

    log = await save_log(student, classId=class_session["id"])

    assert (log["classId"], log["className"]) == (None, None)


async def test_deleting_the_class_keeps_the_log_and_its_title(coach, student):
    class_session = await create_class(coach)
    log_id = (await save_log(student, classId=class_session["id"]))["id"]

    await delete_class(coach, class_session)

    log = await student.get_json(f"/training-logs/{log_id}")
    assert (log["classId"], log["className"]) == (None, "Fundamentals")


async def test_editing_keeps_the_title_of_a_deleted_class(coach, student):
    class_session = await create_class(coach)
    log_id = (await save_log(student, classId=class_session["id"]))["id"]
    await delete_class(coach, class_session)

    log = await save_log(student, log_id, notes="Edited")

    assert (log["notes"], log["className"]) == ("Edited", "Fundamentals")


async def test_edit_can_remove_the_title_of_a_deleted_class(coach, student):
    class_session = await create_class(coach)
    log_id = (await save_log(student, classId=class_session["id"]))["id"]
    await delete_class(coach, class_session)

    log = await save_log(student, log_id, keepsClassName=False)

    assert log["className"] is None


async def test_changing_the_date_drops_the_title_of_a_deleted_class(coach, student):
    class_session = await create_class(coach)
    log_id = (await save_log(student, classId=class_session["id"]))["id"]
    await delete_class(coach, class_session)

    log = await save_log(student, log_id, date="2027-01-12")

    assert log["className"] is None
