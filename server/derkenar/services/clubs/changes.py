"""Tells users' devices and inboxes about a change in a club."""

from uuid import UUID

from derkenar.access.clubs import select_admin_ids
from derkenar.models.club import Club
from derkenar.models.notification import NotificationKind
from derkenar.schemas.clubs import ClubChangedSchema
from derkenar.services.notifications.content import NotificationContent
from derkenar.services.notifications.delivery import notify_users
from derkenar.services.realtime import UserIds, emit_to_users


def emit_club_change(user_ids: UserIds, club_id: UUID) -> None:
    emit_to_users(user_ids, "club:changed", ClubChangedSchema(club_id=club_id))


def emit_members_change(club: Club) -> None:
    """Only admins receive it, so a join does not make every member's app refetch."""
    payload = ClubChangedSchema(club_id=club.id)
    emit_to_users(select_admin_ids(club.id), "members:changed", payload)


def notify_about_club(user_ids: UserIds, club: Club, kind: NotificationKind) -> None:
    """The notification has no actor, so a block with one admin does not suppress it."""
    notify_users(user_ids, NotificationContent(kind, f"clubs/{club.id}", subject=club.name))
    emit_club_change(user_ids, club.id)
