"""Orders an account's deletion and the same user's other writes.

A write holds the lock shared and the deletion exclusively, so no write adds a row that the
deletion has already looked for. It is an advisory lock because other users' transactions lock the
user's row in a fixed order.
"""

from uuid import UUID

from sqlalchemy import Text, cast, func, select

from derkenar.extensions import db
from derkenar.models.user import User

LOCK_KEY = func.hashtextextended(cast(User.id, Text), 0)
TRY_SHARED_ACCOUNT_LOCK = func.pg_try_advisory_xact_lock_shared(LOCK_KEY)


def lock_account_shared(user_id: UUID) -> None:
    db.session.execute(
        select(func.pg_advisory_xact_lock_shared(LOCK_KEY)).where(User.id == user_id)
    )


def lock_account_exclusively(user_id: UUID) -> None:
    db.session.execute(select(func.pg_advisory_xact_lock(LOCK_KEY)).where(User.id == user_id))
