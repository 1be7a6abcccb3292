from datetime import timedelta

from tests.support.assistant import set_consent
from tests.support.classroom import create_item, create_video, post_purchase
from tests.support.coaching import post_focus
from tests.support.games import create_game
from tests.support.training import save_log
from underhook.core.services import LanguageModelError
from underhook.features.feedback.advice import GENERATE_ADVICE_JOB
from underhook.jobs.worker import run_pending_jobs


async def list_recommendations(client, log):
    recommendations = (await client.get_json(f"/feedback/{log['id']}"))["recommendations"]
    return [
        (item["reason"], item["system"], [material["id"] for material in item["materials"]])
        for item in recommendations
    ]


async def get_advice(client, log):
    feedback = await client.get_json(f"/feedback/{log['id']}")
    return feedback["adviceStatus"], feedback["advice"]


async def run_attempts(context, clock, attempt_count=1):
    for _ in range(attempt_count):
        await run_pending_jobs(context, GENERATE_ADVICE_JOB)
        clock.shift(timedelta(minutes=5))


async def test_feedback_points_to_material_for_the_struggle_and_the_focus(coach, student):
    mount_video = await create_video(coach, system="mount")
    turtle_video = await create_video(coach, system="turtle")
    await post_focus(coach, [student], "turtle")

    log = await save_log(student, struggledWith=["mount"], wentWell=["armbar"])

    assert await list_recommendations(student, log) == [
        ("struggle", "mount", [mount_video["id"]]),
        ("focus", "turtle", [turtle_video["id"]]),
    ]


async def test_feedback_points_to_a_game_of_the_coach(coach, student):
    game = await create_game(coach, system="mount")

    log = await save_log(student, struggledWith=["mount"])

    assert await list_recommendations(student, log) == [("struggle", "mount", [game["id"]])]


async def test_log_without_struggle_or_focus_builds_on_what_went_well(student):
    log = await save_log(student, wentWell=["armbar"])

    assert await list_recommendations(student, log) == [("strength", "armbar", [])]


async def test_subscribers_only_video_is_not_recommended_to_others(coach, student):
    await create_item(coach, system="mount")

    log = await save_log(student, struggledWith=["mount"])

    assert await list_recommendations(student, log) == [("struggle", "mount", [])]


async def test_free_preview_of_an_unrelated_coach_is_not_recommended(api, student):
    await create_item(await api.create_coach(), system="mount", isFreePreview=True)

    log = await save_log(student, struggledWith=["mount"])

    assert await list_recommendations(student, log) == [("struggle", "mount", [])]


async def test_video_of_a_subscribed_coach_is_recommended(api, student):
    other_coach = await api.create_coach()
    video = await create_item(other_coach, system="mount")
    await post_purchase(student, other_coach)

    log = await save_log(student, struggledWith=["mount"])

    assert await list_recommendations(student, log) == [("struggle", "mount", [video["id"]])]


async def test_focus_lists_the_eight_newest_materials_of_each_type(coach, student):
    video = await create_video(coach, system="mount")
    games = [await create_game(coach, system="mount") for _ in range(9)]

    materials = await student.get_items("/materials", area="mount")

    expected = [video, *reversed(games[1:])]
    assert [material["id"] for material in materials] == [item["id"] for item in expected]


async def test_log_sent_twice_has_one_feedback_item(student):
    log = await save_log(student)
    await save_log(student, log["id"])

    assert len(await student.get_items("/feedback")) == 1


async def test_saving_does_not_wait_for_the_model(student, model):
    await set_consent(student)

    log = await save_log(student)

    assert await get_advice(student, log) == ("generating", None)
    model.generate_reply.assert_not_awaited()


async def test_advice_is_retried_in_the_background(context, clock, student, model):
    model.generate_reply.side_effect = [LanguageModelError("Overloaded"), "Frame early."]
    await set_consent(student)
    log = await save_log(student)

    await run_attempts(context, clock, 2)

    assert await get_advice(student, log) == ("ready", "Frame early.")


async def test_advice_fails_after_three_attempts(context, clock, student, model):
    model.generate_reply.side_effect = LanguageModelError("Overloaded")
    await set_consent(student)
    log = await save_log(student)

    await run_attempts(context, clock, 3)

    assert await get_advice(student, log) == ("failed", None)


async def test_advice_can_be_requested_for_an_earlier_log(context, clock, student, model):
    log = await save_log(student)
    await set_consent(student)

    await student.post(f"/feedback/{log['id']}/advice")
    await run_attempts(context, clock)

    assert await get_advice(student, log) == ("ready", "Frame early.")


async def test_edit_replaces_the_advice(context, clock, student, model):
    model.generate_reply.side_effect = ["First", "Second"]
    await set_consent(student)
    log = await save_log(student)
    await run_attempts(context, clock)

    await save_log(student, log["id"], notes="Edited")
    await run_attempts(context, clock)

    assert await get_advice(student, log) == ("ready", "Second")


async def test_withdrawn_consent_stops_a_queued_job(context, clock, student, model):
    await set_consent(student)
    await save_log(student)
    await set_consent(student, has_consented=False)

    await run_attempts(context, clock)

    model.generate_reply.assert_not_awaited()


async def test_partner_names_never_reach_the_model(context, clock, student, model):
    await set_consent(student)
    await save_log(student, rolls=[{"partner": "Priya", "result": "loss"}])

    await run_attempts(context, clock)

    assert "Priya" not in model.get_last_prompt_text()
