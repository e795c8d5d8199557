"""Creates, edits and deletes clubs."""

from uuid import UUID

from sqlalchemy import select, update

from derkenar.access.clubs import get_visible_club, lock_administered_club, select_member_ids
from derkenar.access.lookup import get_row
from derkenar.access.media import require_own_media
from derkenar.access.users import require_social_write_access
from derkenar.database import insert_row, lock_row, update_row
from derkenar.errors.common import ForbiddenError
from derkenar.extensions import db
from derkenar.models.chat import ChatChannel
from derkenar.models.club import Club, ClubVisibility, Membership, MembershipRole, MembershipState
from derkenar.models.post import Post
from derkenar.models.user import User
from derkenar.schemas.clubs import CreateClubRequest, UpdateClubRequest
from derkenar.services.clubs.changes import emit_club_change
from derkenar.services.clubs.closing import close_club
from derkenar.services.clubs.join_requests import accept_requests, list_requests
from derkenar.services.clubs.memberships import activate_memberships
from derkenar.services.moderation.evidence import join_changed_texts
from derkenar.services.moderation.targets.club import check_club_terms
from derkenar.utils.clock import get_current_time

TEXT_FIELDS = ["name", "description", "rules"]


def create_club(
    actor: User, request: CreateClubRequest, idempotency_key: str | None = None
) -> Club:
    """A repeated `idempotency_key` returns the first club."""
    require_social_write_access(actor)
    # Serializes concurrent retries, so the second one finds the club of the first.
    lock_row(actor)
    identity = {"creator_id": actor.id, "idempotency_key": idempotency_key}
    if idempotency_key and (club := db.session.scalar(select(Club).filter_by(**identity))):
        return club

    if request.cover_key:
        require_own_media(actor, [request.cover_key])
    channel = insert_row(ChatChannel())
    club = insert_row(
        Club(owner_id=actor.id, chat_channel_id=channel.id, **identity, **request.model_dump())
    )
    ownership = Membership(club_id=club.id, user_id=actor.id, role=MembershipRole.OWNER)
    activate_memberships(club, [ownership])
    check_club_terms(club, "\n".join(getattr(club, name) for name in TEXT_FIELDS))
    return club


def update_club(actor: User, club_id: UUID, request: UpdateClubRequest) -> None:
    club = lock_administered_club(actor, club_id)
    if request.cover_key and request.cover_key != club.cover_key:
        require_own_media(actor, [request.cover_key])

    previous_visibility = club.visibility
    values = request.model_dump(exclude_unset=True)
    changed_text = join_changed_texts(club, values, TEXT_FIELDS)
    update_row(club, values)
    check_club_terms(club, changed_text)
    if club.visibility != previous_visibility:
        apply_visibility(club)
    emit_club_change(select_member_ids(club.id), club.id)


def apply_visibility(club: Club) -> None:
    if club.visibility == ClubVisibility.APPROVAL:
        db.session.execute(update(Post).where(Post.club_id == club.id).values(is_members_only=True))
    else:
        accept_requests(club, list_requests(club))


def delete_club(actor: User, club_id: UUID) -> None:
    require_social_write_access(actor)
    club = get_row(Club, Club.id == club_id)
    lock_row(club)
    if club.owner_id != actor.id:
        # A club that is hidden from the actor answers 404 instead.
        get_visible_club(actor, club_id)
        raise ForbiddenError("Only the owner can delete the club")
    if club.deleted_at is None:
        erase_club(club)


def erase_club(club: Club) -> None:
    """Delete a club whose lock the caller holds. Its row stays, since posts refer to it."""
    close_club(club)
    now = get_current_time()
    db.session.execute(
        update(Membership)
        .where(Membership.club_id == club.id, Membership.state == MembershipState.ACTIVE)
        .values(
            state=MembershipState.LEFT,
            role=MembershipRole.MEMBER,
            joined_at=None,
            left_at=now,
            changed_at=now,
        )
    )
    erased = {"description": "", "rules": "", "cover_key": None, "invitation_code": None}
    update_row(club, {**erased, "member_count": 0, "deleted_at": now})
