from uuid import UUID

from derkenar.access.clubs import get_visible_club, select_member_ids
from derkenar.database import lock_row, update_row
from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.club import Club
from derkenar.models.moderation import Sanction
from derkenar.models.report import TargetType
from derkenar.models.user import User
from derkenar.services.clubs.changes import emit_club_change
from derkenar.services.clubs.closing import close_club
from derkenar.services.moderation.evidence import ContentCopy, Evidence, report_flagged_terms
from derkenar.services.moderation.photos import set_photo_state


def collect_evidence(reporter: User, club_id: UUID) -> Evidence:
    return build_evidence(get_visible_club(reporter, club_id))


def set_state(club_id: UUID, state: ContentState, _removal: Sanction) -> None:
    club = db.session.get_one(Club, club_id)
    lock_row(club)
    update_row(club, {"state": state})
    set_photo_state([club.cover_key], state)
    if state == ContentState.REMOVED:
        close_club(club)
    else:
        emit_club_change(select_member_ids(club.id), club.id)


def check_club_terms(club: Club, changed_text: str) -> None:
    """Only `changed_text` is matched, so that a reviewed club is not queued by every edit."""
    report_flagged_terms(changed_text, lambda: build_evidence(club))


def build_evidence(club: Club) -> Evidence:
    """The owner counts as the author."""
    text = f"{club.description}\n\n{club.rules}".strip()
    content = ContentCopy(club.owner_id, text, club.created_at, club.name, [club.cover_key])
    return Evidence(TargetType.CLUB, club.id, content)
