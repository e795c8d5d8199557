from collections.abc import Sequence
from typing import NamedTuple

from derkenar.integrations.realtime import emit_to_sessions
from derkenar.schemas.notifications import PushMessageSchema


class PushDevice(NamedTuple):
    token: str
    platform: str
    session_id: str


def send_push(devices: Sequence[PushDevice], message: PushMessageSchema) -> None:
    """Deliver over each device's socket, so only an open app receives it.

    A push vendor would be called here, with each device's `token` and `platform`.
    """
    emit_to_sessions([device.session_id for device in devices], "push:message", message)
