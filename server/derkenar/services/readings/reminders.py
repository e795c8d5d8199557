"""Each checkpoint reminds the members who have not reached it once, the evening before its date."""

from datetime import timedelta

from sqlalchemy import select

from derkenar.access.clubs import is_club_active, select_member_ids
from derkenar.database import claim_row, commit_transaction, update_row
from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.models.club import Club, Membership
from derkenar.models.notification import NotificationKind
from derkenar.models.reading import Checkpoint, Reading
from derkenar.queries.readings.checkpoints import select_member_positions
from derkenar.services.notifications.content import NotificationContent
from derkenar.services.notifications.delivery import notify_users
from derkenar.utils.clock import get_turkey_time

# Measured to the start of the checkpoint's date in Turkey.
LEAD_TIME = timedelta(hours=6)


def send_due_reminders() -> None:
    while checkpoint := claim_due_checkpoint():
        update_row(checkpoint, {"is_reminder_pending": False})
        send_reminder(checkpoint)
        commit_transaction()


def claim_due_checkpoint() -> Checkpoint | None:
    is_due = Checkpoint.due_on <= (get_turkey_time() + LEAD_TIME).date()
    return claim_row(Checkpoint, Checkpoint.is_reminder_pending, is_due, order_by=Checkpoint.due_on)


def send_reminder(checkpoint: Checkpoint) -> None:
    reading = db.session.get_one(Reading, checkpoint.reading_id, populate_existing=True)
    if reading.finished_at or checkpoint.due_on < get_turkey_time().date():
        return

    book = db.session.get_one(Book, reading.book_id)
    positions = select_member_positions(reading.club_id, book.work_id).subquery()
    reached_ids = select(positions.c.user_id).where(positions.c.position >= checkpoint.position)
    recipient_ids = (
        select_member_ids(reading.club_id)
        .join(Club, Club.id == Membership.club_id)
        .where(is_club_active(), Membership.user_id.not_in(reached_ids))
    )
    content = NotificationContent(
        NotificationKind.CHECKPOINT_REMINDER,
        f"readings/{reading.id}/schedule",
        subject=book.title,
        detail=checkpoint.label or None,
    )
    notify_users(recipient_ids, content)
