from uuid import UUID

from pydantic import ValidationError

from underhook.core.schemas import ApiModel, Instant, SingleLineText
from underhook.core.services import VerifiedPurchase


class FakeReceipt(ApiModel):
    purchase_id: SingleLineText
    coach_id: UUID
    expires_at: Instant
    is_active: bool = True


class FakePurchaseVerifier:
    """Accepts the unsigned JSON receipts that the app's dev/fakeBilling.ts issues."""

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        try:
            return VerifiedPurchase(**FakeReceipt.model_validate_json(receipt).model_dump())
        except ValidationError:
            return None
