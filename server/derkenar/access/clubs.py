from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, or_, select
from sqlalchemy.orm import aliased

from derkenar.access.lookup import get_selected_row
from derkenar.access.users import require_social_write_access
from derkenar.access.viewer import VIEWER_ID, IdColumn, IdValue
from derkenar.database import add_row_lock
from derkenar.errors.clubs import MembersOnlyError
from derkenar.errors.common import ForbiddenError
from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.club import Club, ClubVisibility, Membership, MembershipRole, MembershipState
from derkenar.models.user import User


def is_club_active(club: type[Club] = Club) -> ColumnElement[bool]:
    return and_(club.state == ContentState.VISIBLE, club.deleted_at.is_(None))


def select_member_club_ids(viewer_id: IdValue = VIEWER_ID) -> Select[UUID]:
    """The clubs in which the viewer is an active member, without deleted and removed ones."""
    membership = aliased(Membership)
    club = aliased(Club)
    return (
        select(membership.club_id)
        .join(club, club.id == membership.club_id)
        .where(
            membership.user_id == viewer_id,
            membership.state == MembershipState.ACTIVE,
            is_club_active(club),
        )
        .correlate_except(membership, club)
    )


def is_own_membership() -> ColumnElement[bool]:
    """Joins a Club to the viewer's active Membership."""
    return and_(
        Membership.club_id == Club.id,
        Membership.user_id == VIEWER_ID,
        Membership.state == MembershipState.ACTIVE,
    )


def select_member_ids(club_id: IdValue) -> Select[UUID]:
    return select(Membership.user_id).where(
        Membership.club_id == club_id, Membership.state == MembershipState.ACTIVE
    )


def select_admin_ids(club_id: IdValue) -> Select[UUID]:
    return select_member_ids(club_id).where(Membership.role != MembershipRole.MEMBER)


def is_club_member(club_id: IdColumn, viewer_id: IdValue = VIEWER_ID) -> ColumnElement[bool]:
    return club_id.in_(select_member_club_ids(viewer_id))


def is_club_visible(viewer_id: IdValue = VIEWER_ID) -> ColumnElement[bool]:
    """A removed club stays visible to its owner, who sees the removal notice."""
    return and_(
        Club.deleted_at.is_(None),
        or_(Club.state == ContentState.VISIBLE, Club.owner_id == viewer_id),
    )


VISIBLE_CLUB = select(Club).where(Club.id == bindparam("club_id"), is_club_visible())
LOCKED_CLUB = add_row_lock(VISIBLE_CLUB, Club)


def get_visible_club(viewer: User, club_id: UUID) -> Club:
    return get_selected_row(VISIBLE_CLUB, viewer_id=viewer.id, club_id=club_id)


def get_readable_club(viewer: User, club_id: UUID) -> Club:
    """Load a club whose posts and members the viewer may list."""
    club = get_visible_club(viewer, club_id)
    if club.visibility == ClubVisibility.APPROVAL:
        require_club_member(viewer, club)
    return club


def lock_visible_club(viewer: User, club_id: UUID) -> Club:
    """Load the club. The lock serializes all writes to its memberships, events and RSVPs."""
    return get_selected_row(LOCKED_CLUB, viewer_id=viewer.id, club_id=club_id)


def lock_administered_club(actor: User, club_id: UUID) -> Club:
    """Like `lock_visible_club`, for a write that only the club's admins may make."""
    require_social_write_access(actor)
    club = lock_visible_club(actor, club_id)
    require_club_admin(actor, club)
    return club


def find_membership(club: Club, user_id: UUID) -> Membership | None:
    return db.session.get(Membership, (club.id, user_id), populate_existing=True)


def require_club_member(actor: User, club: Club) -> Membership:
    membership = find_membership(club, actor.id)
    is_active = club.state == ContentState.VISIBLE and club.deleted_at is None
    if membership is None or membership.state != MembershipState.ACTIVE or not is_active:
        raise MembersOnlyError
    return membership


def require_club_admin(actor: User, club: Club) -> Membership:
    """The owner counts as an admin."""
    membership = require_club_member(actor, club)
    if membership.role == MembershipRole.MEMBER:
        raise ForbiddenError("This action requires the club's admin or owner role")
    return membership
