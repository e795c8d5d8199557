from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, select

from derkenar.access.sessions import is_session_active
from derkenar.extensions import db
from derkenar.integrations.realtime import emit_to_sessions
from derkenar.models.session import UserSession
from derkenar.schemas.base import ResponseModel

UserIds = Collection[UUID] | Select[UUID]


def emit_to_users(user_ids: UserIds, event: str, payload: ResponseModel) -> None:
    """Send `event` to each signed-in device of the users, once the transaction commits.

    PostgreSQL names the sessions, so a revoked one receives nothing on any server process.
    """
    session_ids = db.session.scalars(
        select(UserSession.id).where(UserSession.user_id.in_(user_ids), is_session_active())
    )
    emit_to_sessions(session_ids.all(), event, payload)
