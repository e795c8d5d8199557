"""A follow row and the counters of both its users change in one statement."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Delete,
    Insert,
    Select,
    Update,
    Uuid,
    bindparam,
    delete,
    func,
    literal,
    or_,
    select,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import insert

from derkenar.access.users import is_user_visible, require_social_write_access
from derkenar.access.viewer import CURRENT_TIME
from derkenar.errors.common import NotFoundError
from derkenar.errors.users import SelfFollowError
from derkenar.extensions import db
from derkenar.models.follow import Follow
from derkenar.models.notification import NotificationKind
from derkenar.models.user import User
from derkenar.services.notifications.content import NotificationContent
from derkenar.services.notifications.delivery import notify_users

USER_ID = bindparam("user_id", type_=Uuid())
OTHER_ID = bindparam("other_id", type_=Uuid())
PAIR_IDS = [USER_ID, OTHER_ID]


def select_locked_users(condition: ColumnElement[bool]) -> Select[UUID]:
    """Locking in id order prevents deadlocks between users who follow each other."""
    return select(User.id).where(condition).order_by(User.id).with_for_update(key_share=True)


def add_counter_update(write: Insert | Delete, *, delta: int) -> Update:
    """Extend `write` to add `delta` to both users' counters for each follow that it changes."""
    changed = write.returning(Follow.follower_id, Follow.followee_id).cte("changed")
    sides = union_all(
        select(changed.c.follower_id.label("user_id"), literal(True).label("is_follower")),
        select(changed.c.followee_id, literal(False)),
    ).subquery()
    counts = (
        select(
            sides.c.user_id,
            func.count().filter(sides.c.is_follower).label("following_count"),
            func.count().filter(~sides.c.is_follower).label("follower_count"),
        )
        .group_by(sides.c.user_id)
        .subquery()
    )
    return (
        update(User)
        .where(User.id == counts.c.user_id)
        .values(
            following_count=User.following_count + delta * counts.c.following_count,
            follower_count=User.follower_count + delta * counts.c.follower_count,
        )
        .execution_options(synchronize_session=False)
    )


LOCK_PAIR = select_locked_users(User.id.in_(PAIR_IDS))
LOCK_RELATED_USERS = select_locked_users(
    User.id.in_(
        union_all(
            select(Follow.followee_id).where(Follow.follower_id == USER_ID),
            select(Follow.follower_id).where(Follow.followee_id == USER_ID),
            select(USER_ID),
        )
    )
)
IS_PAIR_VISIBLE = select(func.count() == len(PAIR_IDS)).where(
    User.id.in_(PAIR_IDS), is_user_visible(USER_ID)
)
INSERT_FOLLOW = add_counter_update(
    insert(Follow)
    .values(follower_id=USER_ID, followee_id=OTHER_ID, created_at=CURRENT_TIME)
    .on_conflict_do_nothing(),
    delta=1,
).returning(User.id)
DELETE_FOLLOW = add_counter_update(
    delete(Follow).where(Follow.follower_id == USER_ID, Follow.followee_id == OTHER_ID), delta=-1
)
DELETE_ALL_FOLLOWS = add_counter_update(
    delete(Follow).where(or_(Follow.follower_id == USER_ID, Follow.followee_id == USER_ID)),
    delta=-1,
)


def follow_user(actor: User, user_id: UUID) -> None:
    require_social_write_access(actor)
    if user_id == actor.id:
        raise SelfFollowError
    parameters = {"user_id": actor.id, "other_id": user_id}
    # Checked under the lock, so that a concurrent block or account deletion leaves no follow.
    db.session.execute(LOCK_PAIR, parameters)
    if not db.session.scalar(IS_PAIR_VISIBLE, parameters):
        raise NotFoundError
    if db.session.scalar(INSERT_FOLLOW, parameters):
        content = NotificationContent(NotificationKind.FOLLOWED, f"users/{actor.id}", actor=actor)
        notify_users([user_id], content)


def end_follow(follower_id: UUID, followee_id: UUID) -> None:
    parameters = {"user_id": follower_id, "other_id": followee_id}
    db.session.execute(LOCK_PAIR, parameters)
    db.session.execute(DELETE_FOLLOW, parameters)


def end_follows_between(user_id: UUID, other_id: UUID) -> None:
    end_follow(user_id, other_id)
    end_follow(other_id, user_id)


def end_all_follows(user: User) -> None:
    db.session.execute(LOCK_RELATED_USERS, {"user_id": user.id})
    db.session.execute(DELETE_ALL_FOLLOWS, {"user_id": user.id})
