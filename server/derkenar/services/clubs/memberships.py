"""The state changes of a membership. The caller holds the lock of the club."""

from collections.abc import Sequence

from derkenar.access.clubs import find_membership
from derkenar.database import update_row
from derkenar.errors.clubs import OwnerCannotLeaveError, RemovedFromClubError
from derkenar.extensions import db
from derkenar.models.club import Club, Membership, MembershipRole, MembershipState
from derkenar.models.notification import NotificationKind
from derkenar.models.user import User
from derkenar.services.clubs.changes import emit_club_change, emit_members_change, notify_about_club
from derkenar.services.events.rsvps import withdraw_from_upcoming_events
from derkenar.services.video.calls import end_user_calls
from derkenar.utils.clock import get_current_time


def prepare_membership(club: Club, user: User) -> Membership:
    """Return the membership through which `user` joins: the stored one, or a new unsaved one."""
    membership = find_membership(club, user.id) or Membership(club_id=club.id, user_id=user.id)
    if membership.state == MembershipState.REMOVED:
        raise RemovedFromClubError
    return membership


def set_membership_state(membership: Membership, state: MembershipState, note: str = "") -> None:
    now = get_current_time()
    membership.state = state
    membership.request_note = note
    membership.changed_at = now
    membership.joined_at = now if state == MembershipState.ACTIVE else None
    db.session.add(membership)


def activate_memberships(club: Club, memberships: Sequence[Membership]) -> None:
    """Every way into a club ends here. None of `memberships` may be active already."""
    for membership in memberships:
        set_membership_state(membership, MembershipState.ACTIVE)
    update_row(club, {"member_count": club.member_count + len(memberships)})
    emit_members_change(club)


def end_membership(club: Club, membership: Membership, state: MembershipState) -> None:
    """Every way out of a club ends here: it also ends the user's upcoming RSVPs and call."""
    if membership.role == MembershipRole.OWNER:
        raise OwnerCannotLeaveError
    was_active = membership.state == MembershipState.ACTIVE
    set_membership_state(membership, state)
    update_row(membership, {"role": MembershipRole.MEMBER})
    if was_active:
        membership.left_at = membership.changed_at
        update_row(club, {"member_count": club.member_count - 1})
        withdraw_from_upcoming_events(membership.user_id, club.id)
        end_user_calls(membership.user_id, club.id)
    emit_club_change([membership.user_id], club.id)
    emit_members_change(club)


def transfer_ownership(club: Club, successor: Membership) -> None:
    """The previous owner stays in the club as an admin."""
    previous_owner = db.session.get_one(Membership, (club.id, club.owner_id))
    update_row(previous_owner, {"role": MembershipRole.ADMIN})
    update_row(successor, {"role": MembershipRole.OWNER})
    update_row(club, {"owner_id": successor.user_id})
    notify_about_club([successor.user_id], club, NotificationKind.OWNERSHIP_TRANSFERRED)
    emit_members_change(club)
