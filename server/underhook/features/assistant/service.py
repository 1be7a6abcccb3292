from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.context import AppContext
from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.core.settings import Settings
from underhook.features.accounts.service import lock_user
from underhook.features.assistant.models import AssistantExchange
from underhook.features.assistant.prompt import (
    build_question_prompt,
    extract_citations,
    get_materials_by_key,
    load_history,
)
from underhook.features.assistant.schemas import AssistantExchangeResponse, AssistantRequest
from underhook.features.materials.cards import load_material_cards
from underhook.features.model_access.generation import generate_text
from underhook.features.model_access.service import authorize_model_call


async def build_responses(
    session: AsyncSession, settings: Settings, user_id: UUID, exchanges: Sequence[AssistantExchange]
) -> list[AssistantExchangeResponse]:
    material_ids = {id for exchange in exchanges for id in exchange.material_ids}
    cards = await load_material_cards(session, settings, user_id, material_ids)
    return [
        AssistantExchangeResponse(
            id=exchange.id,
            question=exchange.question,
            answer=exchange.answer,
            session_count=exchange.session_count,
            materials=[cards[id] for id in exchange.material_ids if id in cards],
            created_at=exchange.created_at,
        )
        for exchange in exchanges
    ]


async def answer_question(
    context: AppContext, user_id: UUID, request: AssistantRequest
) -> AssistantExchange:
    """Ask the model between two transactions. A repeated request returns the stored exchange."""
    primary_key = (user_id, request.request_id)
    async with context.database.begin_transaction() as session:
        if stored_exchange := await session.get(AssistantExchange, primary_key):
            return stored_exchange
        await authorize_model_call(session, user_id)
        material_by_key = await get_materials_by_key(session, user_id, request)
        prompt = build_question_prompt(
            request, material_by_key, await load_history(session, user_id)
        )

    reply = await generate_text(context.services.language_model, prompt)
    answer, material_ids = extract_citations(reply, material_by_key)

    async with context.database.begin_transaction() as session:
        await lock_user(session, user_id)
        exchange = await session.get(AssistantExchange, primary_key) or AssistantExchange(
            user_id=user_id,
            id=request.request_id,
            question=request.question,
            answer=answer,
            session_count=len(request.sessions),
            material_ids=material_ids,
        )
        session.add(exchange)
    return exchange


async def list_exchanges(
    session: AsyncSession, settings: Settings, user_id: UUID, page: PageRequest
) -> Page[AssistantExchangeResponse]:
    exchanges, next_cursor = await fetch_page(
        session,
        select(AssistantExchange).where(AssistantExchange.user_id == user_id),
        page,
        [AssistantExchange.created_at, AssistantExchange.id],
        descending=True,
    )
    items = await build_responses(session, settings, user_id, exchanges)
    return Page(items=items, next_cursor=next_cursor)


async def clear_exchanges(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(AssistantExchange).where(AssistantExchange.user_id == user_id))


async def delete_exchange(session: AsyncSession, user_id: UUID, exchange_id: UUID) -> None:
    await session.execute(delete(AssistantExchange).filter_by(user_id=user_id, id=exchange_id))
