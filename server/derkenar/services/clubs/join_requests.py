"""Requests to join an approval club. The caller holds the lock of the club."""

from collections.abc import Sequence

from limits import RateLimitItemPerDay
from sqlalchemy import ColumnElement, select

from derkenar.access.clubs import select_admin_ids
from derkenar.extensions import db
from derkenar.integrations.rate_limits import enforce_rate_limit
from derkenar.models.club import Club, Membership, MembershipState
from derkenar.models.notification import NotificationKind
from derkenar.models.user import User
from derkenar.services.clubs.changes import emit_members_change, notify_about_club
from derkenar.services.clubs.memberships import activate_memberships, set_membership_state
from derkenar.services.moderation.targets.join_note import check_join_note_terms
from derkenar.services.notifications.content import NotificationContent
from derkenar.services.notifications.delivery import notify_users

# Each request mails the admins, so withdrawing and asking again is limited per user and club.
REQUEST_LIMIT = RateLimitItemPerDay(5)


def submit_request(actor: User, club: Club, membership: Membership, note: str) -> None:
    enforce_rate_limit(REQUEST_LIMIT, f"join-request:{club.id}:{actor.id}")
    set_membership_state(membership, MembershipState.REQUESTED, note)
    db.session.flush()
    check_join_note_terms(club, membership)
    content = NotificationContent(
        NotificationKind.JOIN_REQUESTED, f"clubs/{club.id}/members", actor, subject=club.name
    )
    notify_users(select_admin_ids(club.id), content)
    emit_members_change(club)


def list_requests(club: Club, *conditions: ColumnElement[bool]) -> Sequence[Membership]:
    return db.session.scalars(
        select(Membership).where(
            Membership.club_id == club.id,
            Membership.state == MembershipState.REQUESTED,
            *conditions,
        )
    ).all()


def accept_requests(club: Club, requests: Sequence[Membership]) -> None:
    activate_memberships(club, requests)
    user_ids = [request.user_id for request in requests]
    notify_about_club(user_ids, club, NotificationKind.JOIN_ACCEPTED)


def decline_requests(club: Club, requests: Sequence[Membership]) -> None:
    for request in requests:
        set_membership_state(request, MembershipState.LEFT)
    user_ids = [request.user_id for request in requests]
    notify_about_club(user_ids, club, NotificationKind.JOIN_DECLINED)
    emit_members_change(club)
