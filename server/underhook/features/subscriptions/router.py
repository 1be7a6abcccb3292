from uuid import UUID

from fastapi import APIRouter

from underhook.core.context import Context, Transaction
from underhook.core.errors import ApiError, ErrorCode
from underhook.core.pagination import Page, PageQuery
from underhook.core.schemas import SearchQuery
from underhook.features.accounts.access import CurrentCaller, CurrentCoach
from underhook.features.subscriptions import access_requests, service
from underhook.features.subscriptions.schemas import (
    AccessRequestResponse,
    GrantAccessRequest,
    RedeemPurchaseRequest,
    SubscriberResponse,
    SubscriptionResponse,
)

router = APIRouter(tags=["subscriptions"])


@router.post("/purchases")
async def redeem_purchase(
    context: Context, caller: CurrentCaller, body: RedeemPurchaseRequest
) -> SubscriptionResponse:
    purchase = await context.services.purchase_verifier.verify_receipt(body.receipt)
    if purchase is None:
        raise ApiError(422, ErrorCode.PURCHASE_INVALID, "receipt was refused by the store")
    async with context.database.begin_transaction() as session:
        subscription = await service.record_purchase(session, caller.id, purchase)
    return SubscriptionResponse.model_validate(subscription)


@router.get("/subscribers")
async def list_subscribers(
    session: Transaction, coach: CurrentCoach, page: PageQuery, search: SearchQuery = ""
) -> Page[SubscriberResponse]:
    return await service.list_subscribers(session, coach.id, search, page)


@router.post("/subscribers/grants", status_code=204)
async def grant_access(session: Transaction, coach: CurrentCoach, body: GrantAccessRequest) -> None:
    await service.grant_access(session, coach, body)


@router.delete("/subscribers/{id}/grant", status_code=204)
async def revoke_access(session: Transaction, coach: CurrentCoach, id: UUID) -> None:
    await service.revoke_grant(session, coach.id, id)


@router.get("/access-requests")
async def list_access_requests(
    session: Transaction, coach: CurrentCoach, page: PageQuery
) -> Page[AccessRequestResponse]:
    return await access_requests.list_access_requests(session, coach.id, page)


@router.delete("/access-requests/{id}", status_code=204)
async def decline_access_request(session: Transaction, coach: CurrentCoach, id: UUID) -> None:
    """`id` is the user who asked."""
    await access_requests.delete_access_requests(session, coach.id, {id})
