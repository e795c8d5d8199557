from collections.abc import Sequence

from derkenar.integrations.realtime import emit_to_sessions
from derkenar.models.device_token import DeviceToken
from derkenar.schemas.notifications import PushMessageSchema


def send_push(devices: Sequence[DeviceToken], message: PushMessageSchema) -> None:
    """Deliver over each device's socket, so only an open app receives it.

    A push vendor would be called here, with each device's `token` and `platform`.
    """
    emit_to_sessions([device.session_id for device in devices], "push:message", message)
