"""Signed URLs. The token is a path segment, so a playlist's relative segment URLs inherit it."""

import hmac
from datetime import datetime, timedelta
from uuid import UUID

from underhook.core.clock import get_utc_now
from underhook.core.errors import ForbiddenError
from underhook.core.settings import Settings
from underhook.features.media.file_names import PLAYLIST_NAME

TOKEN_PATTERN = r"^[0-9]{1,12}-[0-9a-f]{32}$"
PHOTOS_SCOPE = "photos"


def build_image_scope(media_id: UUID) -> str:
    return f"image:{media_id}"


def build_stream_scope(media_id: UUID) -> str:
    return f"stream:{media_id}"


def compute_signature(settings: Settings, scope: str, expiry_timestamp: int) -> str:
    key = settings.token_secret.get_secret_value().encode()
    message = f"underhook:media:{scope}:{expiry_timestamp}".encode()
    return hmac.digest(key, message, "sha256")[:16].hex()


def create_token(settings: Settings, scope: str, expires_at: datetime) -> str:
    expiry_timestamp = int(expires_at.timestamp())
    return f"{expiry_timestamp}-{compute_signature(settings, scope, expiry_timestamp)}"


def verify_token(settings: Settings, scope: str, token: str) -> None:
    """Raise 403 unless `token`, which matches TOKEN_PATTERN, is current and signed for `scope`."""
    expiry_text, signature = token.split("-")
    if not hmac.compare_digest(signature, compute_signature(settings, scope, int(expiry_text))):
        raise ForbiddenError("URL signature is invalid")
    if int(expiry_text) <= get_utc_now().timestamp():
        raise ForbiddenError("URL has expired")


def get_image_expiry() -> datetime:
    """Return a time 24 to 48 hours ahead that is constant for a day, so that URLs cache well."""
    return get_utc_now().replace(hour=0, minute=0, second=0, microsecond=0) + timedelta(days=2)


def sign_image_url(settings: Settings, media_id: UUID) -> str:
    token = create_token(settings, build_image_scope(media_id), get_image_expiry())
    return f"/files/images/{token}/{media_id}"


def sign_photo_url_prefix(settings: Settings) -> str:
    return f"/files/photos/{create_token(settings, PHOTOS_SCOPE, get_image_expiry())}/"


def sign_stream_url(settings: Settings, media_id: UUID, lifetime: timedelta) -> str:
    token = create_token(settings, build_stream_scope(media_id), get_utc_now() + lifetime)
    return f"/files/streams/{token}/{media_id}/{PLAYLIST_NAME}"
