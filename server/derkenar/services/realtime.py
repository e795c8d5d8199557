from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Select, Text, Uuid, any_, bindparam, delete, select

from derkenar.access.sessions import is_session_active
from derkenar.database import insert_row, translate_constraint_errors
from derkenar.errors.common import UnauthorizedError
from derkenar.extensions import db
from derkenar.integrations.realtime import emit_to_sessions
from derkenar.models.session import UserSession
from derkenar.models.socket_connection import SocketConnection
from derkenar.models.user import User
from derkenar.schemas.base import ResponseModel

UserIds = Collection[UUID] | Select[UUID]

USER_IDS = bindparam("user_ids", type_=ARRAY(Uuid))
# The ids only name rooms, and parsing those of a large club takes longer than the query.
SESSION_IDS = select(UserSession.id.cast(Text)).where(is_session_active())
LISTED_SESSION_IDS = SESSION_IDS.where(UserSession.user_id == any_(USER_IDS))


def add_connection(user: User, session_id: UUID, socket_id: str) -> None:
    # A concurrent sign-out can delete the session after its authentication.
    with translate_constraint_errors({"fk_socket_connections_session_id": UnauthorizedError}):
        insert_row(SocketConnection(socket_id=socket_id, user_id=user.id, session_id=session_id))


def remove_connection(socket_id: str) -> None:
    db.session.execute(delete(SocketConnection).filter_by(socket_id=socket_id))


def emit_to_users(user_ids: UserIds, event: str, payload: ResponseModel) -> None:
    """Send `event` to each signed-in device of the users, once the transaction commits.

    PostgreSQL names the sessions, so a revoked one receives nothing on any server process.
    """
    if isinstance(user_ids, Select):
        session_ids = db.session.scalars(SESSION_IDS.where(UserSession.user_id.in_(user_ids)))
    else:
        session_ids = db.session.scalars(LISTED_SESSION_IDS, {"user_ids": list(user_ids)})
    emit_to_sessions(session_ids.all(), event, payload)
