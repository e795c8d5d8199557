"""Each checkpoint reminds the members who have not reached it once, the evening before its date."""

from datetime import timedelta

from sqlalchemy import select

from derkenar.access.chat import IS_CLUB_ACTIVE
from derkenar.access.clubs import select_member_ids
from derkenar.database import commit_transaction, update_row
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
    latest_date = (get_turkey_time() + LEAD_TIME).date()
    return db.session.scalar(
        select(Checkpoint)
        .where(Checkpoint.is_reminder_pending, Checkpoint.due_on <= latest_date)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    )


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
        .where(IS_CLUB_ACTIVE, Membership.user_id.not_in(reached_ids))
    )
    content = NotificationContent(
        NotificationKind.CHECKPOINT_REMINDER,
        f"readings/{reading.id}/schedule",
        subject=book.title,
        detail=checkpoint.label or None,
    )
    notify_users(recipient_ids, content)
