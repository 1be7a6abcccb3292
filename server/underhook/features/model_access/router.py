from fastapi import APIRouter

from underhook.core.context import Context, Transaction
from underhook.features.accounts.access import CurrentCaller
from underhook.features.model_access import service
from underhook.features.model_access.schemas import ModelAccessResponse, ModelConsentRequest

router = APIRouter(prefix="/model-access", tags=["modelAccess"])


@router.get("")
async def get_model_access(
    context: Context, session: Transaction, caller: CurrentCaller
) -> ModelAccessResponse:
    return ModelAccessResponse(
        is_configured=context.services.language_model is not None,
        has_consented=await service.has_model_consent(session, caller.id),
    )


@router.put("/consent", status_code=204)
async def set_model_consent(
    session: Transaction, caller: CurrentCaller, body: ModelConsentRequest
) -> None:
    await service.set_model_consent(session, caller.id, body.has_consented)
