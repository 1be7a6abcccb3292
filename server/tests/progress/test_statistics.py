from tests.support.training import get_skill_points, get_statistics, save_log


async def test_new_user_has_empty_statistics(student):
    assert await get_statistics(student) == {"weeks": [], "skills": []}


async def test_mat_time_is_summed_from_monday_to_sunday(student):
    await save_log(student, date="2027-01-04", durationMin=60, roll_count=3)
    await save_log(student, date="2027-01-10", durationMin=90)
    await save_log(student, date="2027-01-11", durationMin=45)

    weeks = (await get_statistics(student))["weeks"]

    assert [(week["weekStart"], week["sessionCount"], week["durationMin"]) for week in weeks] == [
        ("2027-01-04", 2, 150),
        ("2027-01-11", 1, 45),
    ]


async def test_rolls_are_counted_by_result(student):
    rolls = [{"partner": "Sam", "result": result} for result in ["win", "flow", "win"]]
    await save_log(student, rolls=rolls)

    [week] = (await get_statistics(student))["weeks"]

    assert week["rollCounts"] == {"win": 2, "loss": 0, "draw": 0, "flow": 1}


async def test_each_tag_awards_three_skill_points(student):
    await save_log(student, wentWell=["mount", "mount"], struggledWith=["escapes"])
    await save_log(student, struggledWith=["mount"])

    assert await get_skill_points(student) == {"mount": 6, "escapes": 3}


async def test_edit_replaces_the_skill_points_of_the_log(student):
    log = await save_log(student, wentWell=["mount", "turtle"])

    await save_log(student, log["id"], wentWell=["armbar", "turtle"])

    assert await get_skill_points(student) == {"armbar": 3, "turtle": 3}


async def test_deletion_removes_the_skill_points_of_the_log(student):
    log = await save_log(student, wentWell=["mount"])

    await student.delete(f"/training-logs/{log['id']}")

    assert await get_skill_points(student) == {}
