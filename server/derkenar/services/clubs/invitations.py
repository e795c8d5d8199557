"""A club has at most one invitation code, which admits without approval until it is revoked."""

import secrets
from uuid import UUID

from limits import RateLimitItemPerMinute
from sqlalchemy import select

from derkenar.access.clubs import get_visible_club, lock_administered_club, require_club_admin
from derkenar.access.users import require_social_write_access
from derkenar.database import lock_row, update_row
from derkenar.errors.clubs import InvitationNotFoundError
from derkenar.extensions import db
from derkenar.integrations.rate_limits import enforce_rate_limit
from derkenar.models.base import ContentState
from derkenar.models.club import Club, Membership, MembershipState
from derkenar.models.user import User
from derkenar.services.clubs.memberships import activate_memberships, prepare_membership
from derkenar.utils.folding import split_words

# Without 0, O, 1, I and L, which are misread when a code is typed from another screen.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8

USER_LOOKUP_LIMIT = RateLimitItemPerMinute(20, 10)
# A whole club may open the link on one Wi-Fi network.
ADDRESS_LOOKUP_LIMIT = RateLimitItemPerMinute(120, 10)


def get_invitation_code(actor: User, club_id: UUID) -> str | None:
    club = get_visible_club(actor, club_id)
    require_club_admin(actor, club)
    return club.invitation_code


def create_invitation_code(actor: User, club_id: UUID) -> str:
    """Return the current code when the club has one."""
    club = lock_administered_club(actor, club_id)
    code = club.invitation_code or generate_code()
    update_row(club, {"invitation_code": code})
    return code


def revoke_invitation_code(actor: User, club_id: UUID) -> None:
    update_row(lock_administered_club(actor, club_id), {"invitation_code": None})


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(code: str) -> str:
    """Ignore case, spaces and hyphens."""
    return "".join(split_words(code)).upper()


def find_club_by_code(code: str) -> Club | None:
    return db.session.scalar(
        select(Club).where(
            Club.invitation_code == normalize_code(code), Club.state == ContentState.VISIBLE
        )
    )


def find_inviting_club_anonymously(client_address: str, code: str) -> Club | None:
    enforce_rate_limit(ADDRESS_LOOKUP_LIMIT, f"invitation:{client_address}")
    return find_club_by_code(code)


def get_inviting_club(actor: User, code: str) -> Club:
    enforce_rate_limit(USER_LOOKUP_LIMIT, f"invitation:{actor.id}")
    club = find_club_by_code(code)
    if club is None:
        raise InvitationNotFoundError
    return club


def accept_invitation(actor: User, code: str) -> Membership:
    require_social_write_access(actor)
    club = get_inviting_club(actor, code)
    lock_row(club)
    # A revocation may have committed while this transaction waited for the lock.
    if club.invitation_code != normalize_code(code):
        raise InvitationNotFoundError

    membership = prepare_membership(club, actor)
    if membership.state != MembershipState.ACTIVE:
        activate_memberships(club, [membership])
    return membership
