"""Signed media URLs. Holding one is the permission to download the file."""

import hmac
from typing import Literal

from derkenar.config import get_settings
from derkenar.utils.clock import get_current_time

MediaSize = Literal["full", "feed", "thumbnail"]

# A URL stays the same within one period, so caches work, and is valid through the next.
SIGNATURE_PERIOD_SECONDS = 7 * 24 * 60 * 60


def build_media_url(key: str, size: MediaSize, *, is_restricted: bool = False) -> str:
    period_index = int(get_current_time().timestamp()) // SIGNATURE_PERIOD_SECONDS
    expires = (period_index + 2) * SIGNATURE_PERIOD_SECONDS
    signature = compute_signature(key, expires, is_restricted)
    query = f"size={size}&expires={expires}&signature={signature}"
    return f"{get_settings().public_url}/media/{key}?{query}"


def is_signature_valid(key: str, expires: int, signature: str, is_restricted: bool) -> bool:
    expected = compute_signature(key, expires, is_restricted)
    is_expired = expires < get_current_time().timestamp()
    return hmac.compare_digest(signature.encode(), expected.encode()) and not is_expired


def compute_signature(key: str, expires: int, is_restricted: bool) -> str:
    """`is_restricted` is signed, so restricting a file invalidates its earlier URLs."""
    secret = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(secret, f"media:{key}:{expires}:{is_restricted}".encode(), "sha256").hex()[
        :32
    ]
