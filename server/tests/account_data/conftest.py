import pytest

from tests.support.api import parse_json
from tests.support.assistant import post_question, set_consent
from tests.support.challenges import create_challenge, create_entry
from tests.support.chat import create_conversation, store_message
from tests.support.children import create_child, create_parent
from tests.support.classroom import (
    create_item,
    create_uploaded_video,
    grant_access,
    put_note,
    put_progress,
    update_classroom,
)
from tests.support.coaching import (
    generate_summaries_at,
    post_focus,
    put_cohort,
    put_reply,
    save_check_in,
)
from tests.support.discussions import create_post, create_reply, put_flag
from tests.support.games import add_to_classes, create_game, create_partner
from tests.support.media import process_videos, start_upload, upload_image
from tests.support.paths import create_path, put_completion
from tests.support.planning import fill_plan
from tests.support.reports import create_report
from tests.support.schedule import create_class, mark_attendance, reserve_spot, set_pick
from tests.support.training import save_log
from underhook.features.feedback.advice import GENERATE_ADVICE_JOB
from underhook.jobs.worker import run_pending_jobs


async def use_personal_features(context, client):
    photo = await upload_image(client)
    parse_json(await client.put("/me/photo", json={"photoId": photo["id"]}))
    await start_upload(client, 1000)
    await set_consent(client)
    log = await save_log(client, roll_count=2, notes=f"Private note of {client.id}")
    parse_json(await client.post(f"/feedback/{log['id']}/advice"))
    await run_pending_jobs(context, GENERATE_ADVICE_JOB)
    parse_json(await client.delete(f"/training-logs/{(await save_log(client))['id']}"))
    parse_json(await post_question(client, f"Private question of {client.id}"))


async def use_schedule(coach, member):
    class_session = await create_class(coach)
    parse_json(await add_to_classes(coach, await create_game(coach), class_session))
    await fill_plan(coach)
    parse_json(await set_pick(member, class_session))
    parse_json(await reserve_spot(member, class_session))
    parse_json(await mark_attendance(coach, class_session, [member.id]))
    kids_class = await create_class(coach, name="Kids", type="kids")
    parse_json(await reserve_spot(member, kids_class, await create_child(member)))


async def use_classroom(context, coach, member):
    await update_classroom(coach, coverId=(await upload_image(coach, "cover"))["id"])
    await create_item(coach)
    video = await create_uploaded_video(context, coach)
    parse_json(await coach.put("/parent-resources", json={"videoIds": [video["id"]]}))
    parse_json(await member.put(f"/classrooms/{coach.id}/visit"))
    parse_json(await put_progress(member, video, 1))
    parse_json(await put_note(member, video, positionSec=1))
    parse_json(await put_completion(member, (await create_path(coach))["steps"][0]))
    await create_entry(member, await create_challenge(coach, video))
    await process_videos(context)


async def use_discussion(coach, member, teammate):
    post = await create_post(member, coach, body="@Alex Martin", mentionedUserIds=[teammate.id])
    reply = await create_reply(teammate, coach, post, body=f"Reply of {teammate.id}")
    parse_json(await put_flag(member, reply, "liked"))
    await create_report(member, "reply", reply["id"])
    await create_report(teammate, "post", post["id"])
    await create_report(member, "post", (await create_post(coach, coach))["id"])


async def use_chat(context, coach, member, teammate):
    direct = await create_conversation(coach, member)
    group = await create_conversation(member, coach, teammate, name="Competition team")
    for conversation in (direct, group):
        await store_message(context, member, conversation, f"Message of {member.id}")
        message_path = await store_message(context, coach, conversation, f"Message of {coach.id}")
        parse_json(await member.put(f"{message_path}/reaction", json={"kind": "heart"}))
    parse_json(await member.put(f"/blocked-members/{teammate.id}"))


async def use_coaching(coach, member):
    parse_json(await post_focus(coach, [member]))
    parse_json(await put_cohort(coach, [member]))
    parse_json(await put_reply(coach, await save_check_in(member, note=f"Mood of {member.id}")))


@pytest.fixture
async def active_users(api, context, clock, coach, student):
    """A coach and a member who have used every feature. Private text holds its author's id."""
    member = await create_parent(api, coach)
    partner = await create_partner(api, coach)
    await update_classroom(partner, isListed=True)
    parse_json(await member.put(f"/classrooms/{partner.id}/access-request"))
    await grant_access(coach, member, student)
    await use_personal_features(context, coach)
    await use_personal_features(context, member)
    await use_schedule(coach, member)
    await use_classroom(context, coach, member)
    await use_discussion(coach, member, student)
    await use_chat(context, coach, member, student)
    await use_coaching(coach, member)
    await generate_summaries_at(context, clock, "2027-01-14T12:00:00+00:00")
    await api.request_code(coach.email)
    await api.request_code(member.email)
    return {"coach": coach, "member": member}
