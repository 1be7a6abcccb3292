import structlog
from fastapi import APIRouter

from underhook.core.context import ClientAddress, Context, Transaction
from underhook.core.errors import ApiError, ErrorCode
from underhook.core.services import MailDeliveryError
from underhook.features.accounts import service
from underhook.features.accounts.access import CurrentCaller
from underhook.features.accounts.schemas import (
    AuthSessionResponse,
    MeResponse,
    SignInCodeRequest,
    UpdateMeRequest,
    VerifyCodeRequest,
)
from underhook.features.accounts.sign_in import issue_sign_in_code, redeem_sign_in_code
from underhook.features.accounts.sign_in_mail import build_sign_in_mail
from underhook.features.accounts.tokens import issue_token, revoke_token

logger = structlog.get_logger()

public_router = APIRouter(tags=["auth"])
router = APIRouter(tags=["me"])


@public_router.post("/auth/request", status_code=204)
async def request_sign_in_code(
    context: Context, client_address: ClientAddress, body: SignInCodeRequest
) -> None:
    async with context.database.begin_transaction() as session:
        code = await issue_sign_in_code(session, body.email, client_address)
        user = await service.find_user_by_email(session, body.email)
    mail = build_sign_in_mail(body.email, code, user.locale if user else body.locale)
    try:
        await context.services.mailer.send_mail(mail)
    except MailDeliveryError as error:
        logger.error("mail_delivery_failed", cause=str(error))
        raise ApiError(503, ErrorCode.MAIL_UNAVAILABLE, "Sign-in mail was not sent") from error


@public_router.post("/auth/verify")
async def verify_sign_in_code(
    context: Context, client_address: ClientAddress, body: VerifyCodeRequest
) -> AuthSessionResponse:
    async with context.database.begin_transaction() as session:
        refusal = await redeem_sign_in_code(session, body.email, body.code, client_address)
        if refusal is None:
            user = await service.get_or_create_user(session, body.email)
            token = await issue_token(session, context.settings, user.id)
            return AuthSessionResponse(token=token, user_id=user.id)
    # Raised after the commit, so that the failure is counted.
    raise ApiError(400, refusal, "code was refused")


@router.post("/auth/sign-out", status_code=204)
async def sign_out(session: Transaction, caller: CurrentCaller) -> None:
    await revoke_token(session, caller.auth_session_id)


@router.get("/me")
async def get_me(session: Transaction, caller: CurrentCaller) -> MeResponse:
    return await service.get_me(session, caller.id)


@router.patch("/me")
async def update_me(
    session: Transaction, caller: CurrentCaller, body: UpdateMeRequest
) -> MeResponse:
    await service.update_me(session, caller.id, body)
    return await service.get_me(session, caller.id)
