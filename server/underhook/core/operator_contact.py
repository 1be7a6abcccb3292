from fastapi import APIRouter

from underhook.core.context import Context
from underhook.core.schemas import ApiModel

public_router = APIRouter(tags=["operator"])


class OperatorResponse(ApiModel):
    """Who runs this server. A value that is not configured is null."""

    name: str | None
    email: str | None


@public_router.get("/operator")
async def get_operator(context: Context) -> OperatorResponse:
    settings = context.settings
    return OperatorResponse(name=settings.operator_name, email=settings.operator_email)
