from tests.support.paths import create_path, put_completion
from tests.support.training import save_log


async def list_step_titles(client, area):
    return [item["step"]["title"] for item in await client.get_items("/materials", area=area)]


async def test_feedback_on_a_struggle_points_to_the_next_step(coach, student):
    path = await create_path(coach)
    await put_completion(student, path["steps"][0])

    log = await save_log(student, struggledWith=["mount"])

    [recommendation] = (await student.get_json(f"/feedback/{log['id']}"))["recommendations"]
    [material] = recommendation["materials"]
    assert (material["type"], material["step"]["title"]) == ("path_step", "High mount")


async def test_free_text_focus_finds_a_step(coach, student):
    await create_path(coach)

    assert await list_step_titles(student, "Holding the mount") == ["Holding low mount"]


async def test_step_of_another_gym_is_not_a_material(api, student):
    await create_path(await api.create_coach())

    assert await list_step_titles(student, "mount") == []
