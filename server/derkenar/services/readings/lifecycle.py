from uuid import UUID

from sqlalchemy import exists, select

from derkenar.access.books import lock_visible_book
from derkenar.access.clubs import lock_administered_club, select_member_ids
from derkenar.access.readings import lock_managed_reading
from derkenar.database import insert_row, update_row
from derkenar.errors.readings import ReadingHasNotesError
from derkenar.extensions import db
from derkenar.models.note import Note
from derkenar.models.notification import NotificationKind
from derkenar.models.reading import Reading
from derkenar.models.user import User
from derkenar.queries.readings.readings import find_current_reading
from derkenar.services.clubs.changes import emit_club_change
from derkenar.services.notifications.content import NotificationContent
from derkenar.services.notifications.delivery import notify_users
from derkenar.utils.clock import get_current_time


def start_reading(actor: User, club_id: UUID, book_id: UUID) -> Reading:
    """Make the book the club's current reading. A reading of another book is finished first."""
    club = lock_administered_club(actor, club_id)
    book = lock_visible_book(actor, book_id)
    if current_reading := find_current_reading(club.id):
        if current_reading.book_id == book.id:
            return current_reading
        update_row(current_reading, {"finished_at": get_current_time()})

    reading = insert_row(Reading(club_id=club.id, book_id=book.id))
    content = NotificationContent(
        NotificationKind.READING_STARTED, f"clubs/{club.id}", actor, book.title, detail=club.name
    )
    notify_users(select_member_ids(club.id), content)
    emit_club_change(select_member_ids(club.id), club.id)
    return reading


def finish_reading(actor: User, reading_id: UUID) -> Reading:
    reading = lock_managed_reading(actor, reading_id).reading
    update_row(reading, {"finished_at": reading.finished_at or get_current_time()})
    emit_club_change(select_member_ids(reading.club_id), reading.club_id)
    return reading


def delete_reading(actor: User, reading_id: UUID) -> None:
    """Take back a reading that was started by mistake. Members' notes are never deleted with it."""
    reading = finish_reading(actor, reading_id)
    has_notes = exists().where(Note.reading_id == reading.id, Note.deleted_at.is_(None))
    if db.session.scalar(select(has_notes)):
        raise ReadingHasNotesError
    update_row(reading, {"deleted_at": get_current_time()})
