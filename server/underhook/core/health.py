from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from underhook.core.context import Transaction
from underhook.core.schemas import ApiModel

public_router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@public_router.get("/health")
async def get_health(session: Transaction) -> HealthResponse:
    await session.execute(select(1))
    return HealthResponse(status="ok")
