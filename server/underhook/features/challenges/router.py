from uuid import UUID

from fastapi import APIRouter

from underhook.core.context import Context, Transaction
from underhook.core.pagination import Page, PageQuery
from underhook.features.accounts.access import CurrentCoach, CurrentMember
from underhook.features.challenges import entries, service
from underhook.features.challenges.access import load_visible_entry
from underhook.features.challenges.schemas import (
    ChallengeDetailResponse,
    ChallengeEntryRequest,
    ChallengeEntryResponse,
    ChallengeRequest,
    ChallengeResponse,
    CurrentChallengeResponse,
)
from underhook.features.media.schemas import StreamResponse
from underhook.features.media.service import build_stream_response

router = APIRouter(tags=["challenges"])


@router.get("/challenges")
async def list_challenges(
    context: Context, session: Transaction, member: CurrentMember, page: PageQuery
) -> Page[ChallengeResponse]:
    return await service.list_challenges(session, context.settings, member, page)


@router.get("/challenges/current")
async def get_current_challenge(
    context: Context, session: Transaction, member: CurrentMember
) -> CurrentChallengeResponse:
    challenge = await service.find_current_challenge(session, context.settings, member)
    return CurrentChallengeResponse(challenge=challenge)


@router.get("/challenges/{id}")
async def get_challenge(
    context: Context, session: Transaction, member: CurrentMember, id: UUID
) -> ChallengeDetailResponse:
    return await service.get_challenge(session, context.settings, member, id)


@router.put("/challenges/{id}")
async def save_challenge(
    context: Context, session: Transaction, coach: CurrentCoach, id: UUID, body: ChallengeRequest
) -> ChallengeDetailResponse:
    await service.save_challenge(session, coach, id, body)
    return await service.get_challenge(session, context.settings, coach, id)


@router.delete("/challenges/{id}", status_code=204)
async def delete_challenge(session: Transaction, coach: CurrentCoach, id: UUID) -> None:
    await service.delete_challenge(session, coach, id)


@router.get("/challenges/{id}/entries")
async def list_challenge_entries(
    context: Context, session: Transaction, member: CurrentMember, id: UUID, page: PageQuery
) -> Page[ChallengeEntryResponse]:
    return await entries.list_entries(session, context.settings, member, id, page)


@router.put("/challenges/{id}/entry")
async def save_challenge_entry(
    context: Context,
    session: Transaction,
    member: CurrentMember,
    id: UUID,
    body: ChallengeEntryRequest,
) -> ChallengeEntryResponse:
    entry = await entries.save_entry(session, member, id, body)
    return entries.build_entry_response(context.settings, entry)


@router.get("/challenge-entries/{id}/stream")
async def get_challenge_entry_stream(
    context: Context, session: Transaction, member: CurrentMember, id: UUID
) -> StreamResponse:
    entry = await load_visible_entry(session, member, id)
    return build_stream_response(context.settings, entry.media)


@router.delete("/challenge-entries/{id}", status_code=204)
async def delete_challenge_entry(session: Transaction, member: CurrentMember, id: UUID) -> None:
    await entries.delete_entry(session, member, id)
