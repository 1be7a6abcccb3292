from underhook.core.services import VerifiedPurchase


class UnboundPurchaseVerifier:
    """The verifier of a deployment with no app store binding. It accepts no receipt."""

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        return None
