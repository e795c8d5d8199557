"""Who may report content, and which reports a moderator may handle.

Reporting asks whether the user once had access, so a later block or departure does not prevent it.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, or_

from derkenar.access.lookup import get_row
from derkenar.access.users import require_moderator
from derkenar.access.viewer import VIEWER_ID, IdColumn, IdValue
from derkenar.models.base import ContentState
from derkenar.models.block import Block
from derkenar.models.club import Membership, MembershipState
from derkenar.models.moderation import Sanction
from derkenar.models.post import Post
from derkenar.models.report import ReportGroup
from derkenar.models.user import User

TimeColumn = SQLColumnExpression[datetime]


def was_not_blocked_at(time: TimeColumn, author_id: IdColumn, user: User) -> ColumnElement[bool]:
    is_between_users = or_(
        and_(Block.blocker_id == user.id, Block.blocked_id == author_id),
        and_(Block.blocker_id == author_id, Block.blocked_id == user.id),
    )
    return ~exists().where(is_between_users, Block.created_at < time).correlate_except(Block)


def was_member_since(time: TimeColumn, club_id: IdColumn, user: User) -> ColumnElement[bool]:
    """True when `user` was an active member at `time` or at any later time."""
    return (
        exists()
        .where(
            Membership.club_id == club_id,
            Membership.user_id == user.id,
            or_(Membership.state == MembershipState.ACTIVE, Membership.left_at >= time),
        )
        .correlate_except(Membership)
    )


def was_post_visible_since(time: TimeColumn, user: User) -> ColumnElement[bool]:
    return and_(
        Post.deleted_at.is_(None),
        or_(Post.state == ContentState.VISIBLE, Post.author_id == user.id),
        was_not_blocked_at(time, Post.author_id, user),
        or_(
            ~Post.is_members_only,
            Post.author_id == user.id,
            was_member_since(time, Post.club_id, user),
        ),
    )


def is_about_other_user(user_id: IdColumn, viewer_id: IdValue = VIEWER_ID) -> ColumnElement[bool]:
    """Moderators never see their own cases, whose notes could identify the reporters."""
    return user_id != viewer_id


def get_moderated_group(actor: User, group_id: UUID) -> ReportGroup:
    require_moderator(actor)
    is_visible = is_about_other_user(ReportGroup.author_id, actor.id)
    return get_row(ReportGroup, ReportGroup.id == group_id, is_visible)


def get_moderated_sanction(actor: User, sanction_id: UUID) -> Sanction:
    require_moderator(actor)
    is_visible = is_about_other_user(Sanction.user_id, actor.id)
    return get_row(Sanction, Sanction.id == sanction_id, is_visible)
