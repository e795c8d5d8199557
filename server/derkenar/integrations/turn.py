"""Short-lived credentials for a coturn server that runs with `use-auth-secret`."""

import base64
import hmac
from datetime import timedelta
from uuid import UUID

from derkenar.config import get_settings
from derkenar.schemas.video import IceServerSchema
from derkenar.utils.clock import get_current_time

CREDENTIAL_LIFETIME = timedelta(hours=12)


def build_ice_servers(user_id: UUID) -> list[IceServerSchema]:
    settings = get_settings()
    if not settings.turn_urls:
        return []
    expires_at = get_current_time() + CREDENTIAL_LIFETIME
    username = f"{int(expires_at.timestamp())}:{user_id}"
    secret = settings.turn_secret.get_secret_value()
    credential = base64.b64encode(hmac.digest(secret.encode(), username.encode(), "sha1")).decode()
    return [IceServerSchema(urls=settings.turn_urls, username=username, credential=credential)]
