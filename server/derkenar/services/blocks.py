from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from derkenar.access.lookup import get_row
from derkenar.errors.common import InvalidInputError
from derkenar.extensions import db
from derkenar.models.block import Block
from derkenar.models.user import User, UserStatus
from derkenar.schemas.reports import BlockChangedSchema
from derkenar.services.follows import end_follows_between
from derkenar.services.realtime import emit_to_users

INSERT_BLOCK = insert(Block).on_conflict_do_nothing().returning(Block.blocked_id)


def block_user(actor: User, user_id: UUID) -> None:
    """Also works on a user who blocked the actor first, so that their unblocking ends nothing."""
    if user_id == actor.id:
        raise InvalidInputError(fields={"userId": "Must name another user"})
    user = get_row(User, User.id == user_id, User.status != UserStatus.DELETED)
    end_follows_between(actor.id, user.id)
    if db.session.scalar(INSERT_BLOCK, {"blocker_id": actor.id, "blocked_id": user.id}):
        emit_block_change(actor.id, user.id, is_blocked=True)
        emit_block_change(user.id, actor.id, is_blocked=True)


def unblock_user(actor: User, user_id: UUID) -> None:
    db.session.execute(delete(Block).filter_by(blocker_id=actor.id, blocked_id=user_id))
    emit_block_change(actor.id, user_id, is_blocked=False)


def emit_block_change(recipient_id: UUID, user_id: UUID, *, is_blocked: bool) -> None:
    """Make the recipient's devices drop or reload their cached content of `user_id`."""
    change = BlockChangedSchema(user_id=user_id, is_blocked=is_blocked)
    emit_to_users([recipient_id], "block:changed", change)
