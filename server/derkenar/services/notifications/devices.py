from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from derkenar.extensions import db
from derkenar.models.device_token import DeviceToken
from derkenar.models.user import User
from derkenar.schemas.notifications import RegisterDeviceRequest
from derkenar.utils.clock import get_current_time


def register_device(actor: User, session_id: UUID, request: RegisterDeviceRequest) -> None:
    """Make the token this session's only one, taking it from any account that held it."""
    db.session.execute(delete(DeviceToken).where(DeviceToken.session_id == session_id))
    values = {
        "user_id": actor.id,
        "session_id": session_id,
        "platform": request.platform,
        "updated_at": get_current_time(),
    }
    db.session.execute(
        insert(DeviceToken)
        .values(token=request.token, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=values)
    )
