from fastapi import APIRouter

from underhook.core.context import Context, Transaction
from underhook.core.pagination import Page, PageQuery
from underhook.features.accounts.access import CurrentCaller
from underhook.features.assistant import service
from underhook.features.assistant.schemas import AssistantExchangeResponse, AssistantRequest

router = APIRouter(prefix="/assistant", tags=["assistant"])


@router.post("")
async def ask_assistant(
    context: Context, caller: CurrentCaller, body: AssistantRequest
) -> AssistantExchangeResponse:
    exchange = await service.answer_question(context, caller.id, body)
    async with context.database.begin_transaction() as session:
        [response] = await service.build_responses(session, context.settings, caller.id, [exchange])
    return response


@router.get("/exchanges")
async def list_assistant_exchanges(
    context: Context, session: Transaction, caller: CurrentCaller, page: PageQuery
) -> Page[AssistantExchangeResponse]:
    return await service.list_exchanges(session, context.settings, caller.id, page)


@router.delete("/exchanges", status_code=204)
async def clear_assistant_exchanges(session: Transaction, caller: CurrentCaller) -> None:
    await service.clear_exchanges(session, caller.id)
