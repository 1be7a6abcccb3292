from uuid import uuid4

import pytest

from tests.support.api import parse_error, parse_json
from tests.support.assistant import post_question, set_consent
from tests.support.classroom import create_item, create_video, grant_access
from underhook.core.services import LanguageModelError

SESSION = {"date": "2027-01-12", "durationMin": 60, "struggledWith": ["mount"]}


@pytest.fixture(autouse=True)
async def grant_consent(student):
    await set_consent(student)


async def test_nothing_reaches_the_model_before_consent(coach, model):
    assert parse_error(await post_question(coach)) == (403, "model_consent_required")
    model.generate_reply.assert_not_awaited()


async def test_consent_can_be_withdrawn(student):
    await set_consent(student, has_consented=False)

    assert parse_error(await post_question(student)) == (403, "model_consent_required")


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"sessions": [SESSION | {"notes": "Late frames"}]}, "Late frames"),
        ({"focus": "Breathing"}, "Breathing"),
        (
            {"pathProgress": [{"title": "Back attacks", "completedStepCount": 1, "stepCount": 4}]},
            "Back attacks",
        ),
    ],
)
async def test_prompt_carries_the_context(student, model, fields, expected_text):
    await post_question(student, **fields)

    assert expected_text in model.get_last_prompt_text()


async def test_email_addresses_are_removed_from_the_prompt(student, model):
    await post_question(
        student, "I am alex@example.com", sessions=[SESSION | {"notes": "Ask\nsam.lee@example.com"}]
    )

    assert "@" not in model.get_last_prompt_text()


async def test_prompt_omits_a_video_that_the_user_may_not_open(coach, student, model):
    await create_item(coach, title="Paid mount escapes", system="mount")

    await post_question(student, "Show me mount escapes", sessions=[SESSION])

    assert "Paid" not in model.get_last_prompt_text()


async def test_question_finds_material_by_its_words(coach, student, model):
    await create_video(coach, title="Knee cut details")

    await post_question(student, "How do I finish the knee-cut?")

    assert "Knee cut details" in model.get_last_prompt_text()


async def test_known_citations_become_cards(coach, student, model):
    video = await create_video(coach, system="mount")
    model.generate_reply.return_value = "Watch this [M1, M9]."

    exchange = parse_json(await post_question(student, sessions=[SESSION]))

    assert exchange["answer"] == "Watch this."
    assert [material["id"] for material in exchange["materials"]] == [video["id"]]


async def test_cited_card_disappears_when_access_ends(coach, student, model, clock):
    await create_item(coach, system="mount")
    await grant_access(coach, student, last_date="2027-01-14")
    model.generate_reply.return_value = "Watch this [M1]."
    assert parse_json(await post_question(student, sessions=[SESSION]))["materials"]

    clock.move_to("2027-01-16T00:00:00+00:00")

    assert (await student.get_items("/assistant/exchanges"))[0]["materials"] == []


async def test_follow_up_carries_the_earlier_exchange(student, model):
    await post_question(student, "First question")

    await post_question(student, "And then?")

    assert "First question\nFrame early." in model.get_last_prompt_text()


async def test_repeated_request_asks_the_model_once(student, model):
    request_id = str(uuid4())

    await post_question(student, requestId=request_id)
    await post_question(student, requestId=request_id)

    model.generate_reply.assert_awaited_once()


async def test_failed_question_is_not_stored(student, model):
    model.generate_reply.side_effect = LanguageModelError("Refused")

    assert parse_error(await post_question(student)) == (503, "generation_failed")
    assert await student.get_items("/assistant/exchanges") == []


async def test_more_than_30_sessions_are_refused(student):
    assert parse_error(await post_question(student, sessions=[SESSION] * 31)) == (
        422,
        "invalid_request",
    )


async def test_clearing_removes_the_history(student):
    parse_json(await post_question(student))

    await student.delete("/assistant/exchanges")

    assert await student.get_items("/assistant/exchanges") == []
