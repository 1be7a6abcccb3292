from ipaddress import ip_address

from fastapi import APIRouter

from dev.fake_mailer import FakeMailer
from underhook.core.context import ClientAddress
from underhook.core.errors import NotFoundError


def create_dev_router(mailer: FakeMailer) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/sign-in-code")
    async def get_sign_in_code(client_address: ClientAddress, email: str) -> dict[str, str]:
        code = mailer.find_sign_in_code(email)
        if code is None or not ip_address(client_address).is_loopback:
            raise NotFoundError("Sign-in code for", email)
        return {"code": code}

    return router
