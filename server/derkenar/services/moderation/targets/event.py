from uuid import UUID

from sqlalchemy import select, update

from derkenar.access.clubs import select_member_ids
from derkenar.access.events import get_event_club
from derkenar.database import lock_row, update_row
from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.club import Club, Membership
from derkenar.models.event import Event
from derkenar.models.moderation import Sanction
from derkenar.models.notification import Notification
from derkenar.models.report import TargetType
from derkenar.models.user import User
from derkenar.services.clubs.changes import emit_club_change
from derkenar.services.events.notifications import build_event_link
from derkenar.services.moderation.evidence import ContentCopy, Evidence, report_flagged_terms
from derkenar.services.moderation.texts import replace_texts, restore_texts


def collect_evidence(reporter: User, event_id: UUID) -> Evidence:
    # Raises NotFoundError when the club is hidden from `reporter`.
    get_event_club(reporter, event_id)
    return build_evidence(db.session.get_one(Event, event_id))


def set_state(event_id: UUID, state: ContentState, removal: Sanction) -> None:
    """Removal keeps the time and the RSVPs, so that the club can still meet."""
    event = db.session.get_one(Event, event_id)
    lock_row(event)
    if state == ContentState.REMOVED:
        club_name = db.session.get_one(Club, event.club_id).name
        replacements = {"title": club_name, "location": None, "description": ""}
        removal.replaced_texts = replace_texts(event, replacements)
    else:
        restore_texts(event, removal.replaced_texts)
    update_row(event, {"revision": event.revision + 1})
    update_notifications(event)
    emit_club_change(select_member_ids(event.club_id), event.club_id)


def update_notifications(event: Event) -> None:
    """An event's notifications hold copies of its title and location."""
    recipient_ids = select(Membership.user_id).where(Membership.club_id == event.club_id)
    db.session.execute(
        update(Notification)
        .where(Notification.recipient_id.in_(recipient_ids))
        .where(Notification.link == build_event_link(event))
        .values(subject=event.title, detail=event.location)
    )


def check_event_terms(event: Event, changed_text: str) -> None:
    """Only `changed_text` is matched, so that a reviewed event is not queued by every edit."""
    report_flagged_terms(changed_text, lambda: build_evidence(event))


def build_evidence(event: Event) -> Evidence:
    text = "\n\n".join(filter(None, [event.location, event.description]))
    content = ContentCopy(event.author_id, text, event.created_at, event.title)
    return Evidence(TargetType.EVENT, event.id, content)
