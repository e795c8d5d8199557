"""What users do with their own memberships."""

from uuid import UUID

from sqlalchemy import delete, select

from derkenar.access.clubs import find_membership, lock_visible_club
from derkenar.access.users import require_social_write_access
from derkenar.database import lock_row
from derkenar.extensions import db
from derkenar.models.club import Club, ClubVisibility, Membership, MembershipState
from derkenar.models.user import User
from derkenar.services.clubs.join_requests import submit_request
from derkenar.services.clubs.lifecycle import erase_club
from derkenar.services.clubs.memberships import (
    activate_memberships,
    end_membership,
    prepare_membership,
    transfer_ownership,
)
from derkenar.services.events.rsvps import delete_user_rsvps

CURRENT_STATES = (MembershipState.ACTIVE, MembershipState.REQUESTED)


def join_club(actor: User, club_id: UUID, note: str = "") -> Membership:
    """Join an open club, or ask to join an approval club."""
    require_social_write_access(actor)
    club = lock_visible_club(actor, club_id)
    membership = prepare_membership(club, actor)
    if membership.state in CURRENT_STATES:
        return membership

    if club.visibility == ClubVisibility.OPEN:
        activate_memberships(club, [membership])
    else:
        submit_request(actor, club, membership, note)
    return membership


def leave_club(actor: User, club_id: UUID) -> None:
    """Leave the club or withdraw a request. A removed member stays removed."""
    end_current_membership(actor, lock_visible_club(actor, club_id))


def end_current_membership(user: User, club: Club) -> None:
    membership = find_membership(club, user.id)
    if membership and membership.state in CURRENT_STATES:
        end_membership(club, membership, MembershipState.LEFT)


def leave_all_clubs(user: User) -> None:
    """Delete the memberships, RSVPs and waitlist entries of an account that is being deleted."""
    club_ids = select(Membership.club_id).where(Membership.user_id == user.id)
    clubs = db.session.scalars(select(Club).where(Club.id.in_(club_ids)).order_by(Club.id)).all()
    for club in clubs:
        lock_row(club)
        if club.owner_id == user.id and club.deleted_at is None:
            replace_owner(club)
        end_current_membership(user, club)
    delete_user_rsvps(user.id)
    db.session.execute(delete(Membership).where(Membership.user_id == user.id))


def replace_owner(club: Club) -> None:
    """Pass the club to its longest-serving admin, else member; without either, delete it."""
    successor = db.session.scalar(
        select(Membership)
        .where(
            Membership.club_id == club.id,
            Membership.state == MembershipState.ACTIVE,
            Membership.user_id != club.owner_id,
        )
        .order_by(Membership.role_rank, Membership.joined_at)
        .limit(1)
    )
    if successor:
        transfer_ownership(club, successor)
    else:
        erase_club(club)
