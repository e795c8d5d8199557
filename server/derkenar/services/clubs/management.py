"""What a club's admins do with other users' memberships."""

from uuid import UUID

from derkenar.access.clubs import lock_administered_club
from derkenar.access.lookup import get_row
from derkenar.database import update_row
from derkenar.errors.clubs import MembershipChangedError, OwnerCannotLeaveError
from derkenar.errors.common import ForbiddenError
from derkenar.models.club import Club, Membership, MembershipRole, MembershipState
from derkenar.models.notification import NotificationKind
from derkenar.models.user import User
from derkenar.schemas.clubs import JoinDecision, JoinDecisionRequest, UpdateMemberRequest
from derkenar.services.clubs.changes import emit_club_change, emit_members_change, notify_about_club
from derkenar.services.clubs.join_requests import accept_requests, decline_requests, list_requests
from derkenar.services.clubs.memberships import end_membership, transfer_ownership


def decide_requests(actor: User, club_id: UUID, request: JoinDecisionRequest) -> None:
    """Users whose request was withdrawn or decided in the meantime are skipped."""
    club = lock_administered_club(actor, club_id)
    memberships = list_requests(club, Membership.user_id.in_(request.user_ids))
    if request.decision == JoinDecision.ACCEPT:
        accept_requests(club, memberships)
    else:
        decline_requests(club, memberships)


def update_member(
    actor: User, club_id: UUID, user_id: UUID, request: UpdateMemberRequest
) -> Membership:
    club = lock_administered_club(actor, club_id)
    membership = get_membership(club, user_id)
    if request.state and request.state != membership.state:
        change_state(actor, club, membership, request.state)
    if request.role and request.role != membership.role:
        change_role(actor, club, membership, request.role)
    return membership


def remove_member(actor: User, club_id: UUID, user_id: UUID) -> None:
    """Remove a member, or decline the user's pending request."""
    club = lock_administered_club(actor, club_id)
    membership = get_membership(club, user_id)
    if membership.state == MembershipState.REQUESTED:
        decline_requests(club, [membership])
    elif membership.state == MembershipState.ACTIVE:
        change_state(actor, club, membership, MembershipState.REMOVED)


def get_membership(club: Club, user_id: UUID) -> Membership:
    return get_row(Membership, Membership.club_id == club.id, Membership.user_id == user_id)


def require_not_owner(actor: User, membership: Membership) -> None:
    if membership.role != MembershipRole.OWNER:
        return
    if membership.user_id == actor.id:
        raise OwnerCannotLeaveError
    raise ForbiddenError("An admin cannot change the owner's membership")


def change_state(actor: User, club: Club, membership: Membership, state: MembershipState) -> None:
    require_not_owner(actor, membership)
    match membership.state, state:
        case MembershipState.REQUESTED, MembershipState.ACTIVE:
            accept_requests(club, [membership])
        case MembershipState.REQUESTED, MembershipState.LEFT:
            decline_requests(club, [membership])
        case (MembershipState.REMOVED, MembershipState.LEFT) | (_, MembershipState.REMOVED):
            end_membership(club, membership, state)
        case _:
            raise MembershipChangedError(f"state cannot change from {membership.state} to {state}")


def change_role(actor: User, club: Club, membership: Membership, role: MembershipRole) -> None:
    require_not_owner(actor, membership)
    if role == MembershipRole.OWNER and actor.id != club.owner_id:
        raise ForbiddenError("Only the owner can transfer ownership")
    if membership.state != MembershipState.ACTIVE:
        raise MembershipChangedError("Only an active member's role can change")

    if role == MembershipRole.OWNER:
        transfer_ownership(club, membership)
        return
    update_row(membership, {"role": role})
    emit_members_change(club)
    if role == MembershipRole.ADMIN:
        notify_about_club([membership.user_id], club, NotificationKind.ADMIN_APPOINTED)
    else:
        emit_club_change([membership.user_id], club.id)
