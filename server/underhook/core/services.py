"""Protocols of the outside services that an entry point passes to `create_app`."""

from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import BinaryIO, Literal, Protocol
from uuid import UUID


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text_body: str
    html_body: str | None = None


class MailDeliveryError(Exception):
    pass


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Deliver `mail`, or raise MailDeliveryError."""


class MediaStorage(Protocol):
    def get_directory(self, media_id: UUID) -> Path:
        """Return the local directory in which the item's files are converted and served."""

    async def create_file(self, media_id: UUID, name: str) -> None:
        """Create an empty file, unless it exists."""

    async def write_part(self, media_id: UUID, name: str, offset: int, content: BinaryIO) -> None:
        """Write `content` at `offset`, or raise FileNotFoundError if the file was deleted."""

    async def delete_file(self, media_id: UUID, name: str) -> None:
        """Delete one file, if it exists."""

    async def delete_directory(self, media_id: UUID) -> None:
        """Delete all files of the item, if any exist."""


@dataclass(frozen=True)
class VerifiedPurchase:
    # The store's id of the subscription, which stays the same across renewals.
    purchase_id: str
    coach_id: UUID
    expires_at: datetime
    # False after a refund.
    is_active: bool


class PurchaseVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        """Return the store's current state of the purchase, or None if `receipt` is invalid."""


@dataclass(frozen=True)
class PromptMessage:
    role: Literal["system", "user", "assistant"]
    content: str


class LanguageModelError(Exception):
    pass


class LanguageModel(Protocol):
    async def generate_reply(self, messages: list[PromptMessage]) -> str:
        """Return the reply, or raise LanguageModelError for a refusal or a failure."""


@dataclass(frozen=True)
class Services:
    language_model: LanguageModel | None
    mailer: Mailer
    media_storage: MediaStorage
    purchase_verifier: PurchaseVerifier
