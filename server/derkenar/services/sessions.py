from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, delete, select, update

from derkenar.access.account_lock import TRY_SHARED_ACCOUNT_LOCK, lock_account_shared
from derkenar.access.sessions import is_session_active
from derkenar.access.users import is_suspended
from derkenar.database import insert_row, lock_row, update_row
from derkenar.errors.common import UnauthorizedError
from derkenar.extensions import db
from derkenar.models.session import UserSession
from derkenar.models.user import User, UserStatus
from derkenar.utils.clock import get_current_time

# Recording every use would turn each read into a write.
LAST_USED_RESOLUTION = timedelta(hours=1)

SESSION_USER = (
    select(User, UserSession.last_used_at)
    .join(UserSession, UserSession.user_id == User.id)
    .where(UserSession.id == bindparam("session_id"), is_session_active())
)
LOCKED_SESSION_USER = SESSION_USER.add_columns(TRY_SHARED_ACCOUNT_LOCK.label("has_lock"))


def create_session(user: User) -> str:
    """Sign `user` in on one device and return the token."""
    session = insert_row(UserSession(user_id=user.id))
    token: str = create_access_token(identity=str(session.id))
    return token


def parse_session_id(token: str) -> UUID:
    try:
        return UUID(decode_token(token)["sub"])
    except (PyJWTError, JWTExtendedException, ValueError) as error:
        raise UnauthorizedError from error


def authenticate_session(session_id: UUID, *, is_write: bool = False) -> User:
    statement = LOCKED_SESSION_USER if is_write else SESSION_USER
    row = db.session.execute(statement, {"session_id": session_id}).first()
    if row is None:
        raise UnauthorizedError
    user: User = row.User
    if is_write and not row.has_lock:
        # The account is being deleted: wait for the outcome.
        lock_account_shared(user.id)
        return authenticate_session(session_id)

    now = get_current_time()
    if now - row.last_used_at > LAST_USED_RESOLUTION:
        db.session.execute(
            update(UserSession).where(UserSession.id == session_id).values(last_used_at=now)
        )
    clear_expired_suspension(user)
    return user


def clear_expired_suspension(user: User) -> None:
    if has_expired_suspension(user):
        # Reloads the row, so that a concurrent new suspension is not overwritten.
        lock_row(user)
    if has_expired_suspension(user):
        update_row(user, {"status": UserStatus.ACTIVE, "suspended_until": None})


def has_expired_suspension(user: User) -> bool:
    return user.status == UserStatus.SUSPENDED and not is_suspended(user)


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))


def revoke_user_sessions(user: User, *, kept_session_id: UUID | None) -> None:
    db.session.execute(
        delete(UserSession).where(
            UserSession.user_id == user.id, UserSession.id.is_distinct_from(kept_session_id)
        )
    )


def delete_expired_sessions() -> None:
    db.session.execute(delete(UserSession).where(~is_session_active()))
