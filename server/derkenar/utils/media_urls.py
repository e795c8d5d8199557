"""Signed media URLs. Holding one is the permission to download the file."""

import hmac
from functools import lru_cache
from typing import Literal

from pydantic import SecretStr

from derkenar.config import get_settings
from derkenar.utils.clock import get_current_time

MediaSize = Literal["full", "feed", "thumbnail"]

# A URL stays the same within one period, so caches work, and is valid through the next.
SIGNATURE_PERIOD_SECONDS = 7 * 24 * 60 * 60
SIGNATURE_BYTES = 16


def build_media_url(key: str, size: MediaSize, *, is_restricted: bool = False) -> str:
    settings = get_settings()
    period_index = int(get_current_time().timestamp()) // SIGNATURE_PERIOD_SECONDS
    expires = (period_index + 2) * SIGNATURE_PERIOD_SECONDS
    signature = compute_signature(settings.secret_key, key, expires, is_restricted)
    return f"{settings.public_url}/media/{key}?size={size}&expires={expires}&signature={signature}"


def is_signature_valid(key: str, expires: int, signature: str, is_restricted: bool) -> bool:
    expected = compute_signature(get_settings().secret_key, key, expires, is_restricted)
    is_expired = expires < get_current_time().timestamp()
    return hmac.compare_digest(signature.encode(), expected.encode()) and not is_expired


@lru_cache(maxsize=10_000)
def compute_signature(secret: SecretStr, key: str, expires: int, is_restricted: bool) -> str:
    """`is_restricted` is signed, so restricting a file invalidates its earlier URLs."""
    message = f"media:{key}:{expires}:{is_restricted}"
    digest = hmac.digest(secret.get_secret_value().encode(), message.encode(), "sha256")
    return digest[:SIGNATURE_BYTES].hex()
