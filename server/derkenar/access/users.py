from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, select, union_all

from derkenar.access.lookup import get_selected_row
from derkenar.access.viewer import VIEWER_ID, IdColumn, IdValue
from derkenar.errors.auth import AccountSuspendedError, RulesNotAcceptedError
from derkenar.errors.common import ForbiddenError
from derkenar.models.block import Block
from derkenar.models.user import User, UserRole, UserStatus
from derkenar.utils.clock import get_current_time


def is_not_blocked(user_id: IdColumn, viewer_id: IdValue = VIEWER_ID) -> ColumnElement[bool]:
    """True when neither of the two users has blocked the other."""
    return user_id.not_in(
        union_all(
            select(Block.blocked_id).where(Block.blocker_id == viewer_id).correlate_except(Block),
            select(Block.blocker_id).where(Block.blocked_id == viewer_id).correlate_except(Block),
        )
    )


def is_user_visible(viewer_id: IdValue = VIEWER_ID) -> ColumnElement[bool]:
    return and_(User.status != UserStatus.DELETED, is_not_blocked(User.id, viewer_id))


VISIBLE_USER = select(User).where(User.id == bindparam("user_id"), is_user_visible())


def get_visible_user(viewer: User, user_id: UUID) -> User:
    return get_selected_row(VISIBLE_USER, user_id=user_id, viewer_id=viewer.id)


def is_suspended(user: User) -> bool:
    """A suspension ends at `suspended_until`, whether or not the row has been updated since."""
    if user.status != UserStatus.SUSPENDED:
        return False
    return user.suspended_until is None or user.suspended_until > get_current_time()


def require_not_suspended(actor: User) -> None:
    if is_suspended(actor):
        raise AccountSuspendedError(suspended_until=actor.suspended_until)


def require_social_write_access(actor: User) -> None:
    """The guard of posting, chatting and every other write that reaches other users."""
    require_not_suspended(actor)
    if actor.rules_accepted_at is None:
        raise RulesNotAcceptedError


def require_moderator(actor: User) -> None:
    if actor.role != UserRole.MODERATOR or is_suspended(actor):
        raise ForbiddenError("This action requires the moderator role")
