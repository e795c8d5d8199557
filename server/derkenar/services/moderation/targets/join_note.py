"""A join note has no id: its target id is the club's, and the group's author wrote it."""

from uuid import UUID

from sqlalchemy import select

from derkenar.database import lock_rows
from derkenar.errors.common import NotFoundError
from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.club import Club, Membership, MembershipState
from derkenar.models.moderation import Sanction
from derkenar.models.report import Report, Snapshot, TargetType
from derkenar.models.user import User
from derkenar.services.clubs.changes import emit_members_change
from derkenar.services.moderation.evidence import ContentCopy, Evidence, report_flagged_terms
from derkenar.services.moderation.texts import replace_texts, restore_texts


def collect_evidence(_reporter: User, _club_id: UUID) -> Evidence:
    """Only a flagged term queues a join note, because a club id does not identify one."""
    raise NotFoundError


def set_state(club_id: UUID, state: ContentState, removal: Sanction) -> None:
    """A note ends with its request, and the note of a later request may never have been queued."""
    requests = lock_rows(
        Membership,
        Membership.club_id == club_id,
        Membership.user_id == removal.user_id,
        Membership.state == MembershipState.REQUESTED,
    )
    if not requests:
        return
    [request] = requests
    if state == ContentState.VISIBLE:
        restore_texts(request, removal.replaced_texts)
    elif request.request_note in list_queued_notes(removal.group_id):
        removal.replaced_texts = replace_texts(request, {"request_note": ""})
    emit_members_change(db.session.get_one(Club, club_id))


def list_queued_notes(group_id: UUID) -> list[str]:
    notes = select(Snapshot.text).join(Report).where(Report.group_id == group_id)
    return list(db.session.scalars(notes))


def check_join_note_terms(club: Club, request: Membership) -> None:
    content = ContentCopy(request.user_id, request.request_note, request.changed_at, club.name)
    report_flagged_terms(content.text, lambda: Evidence(TargetType.JOIN_NOTE, club.id, content))
