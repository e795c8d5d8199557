"""Every moderator action calls one of these functions in its own transaction."""

from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.models.moderation import AuditAction, AuditEntry, Sanction
from derkenar.models.user import User


def record_action(moderator: User, action: AuditAction, **columns: object) -> None:
    db.session.add(AuditEntry(moderator_id=moderator.id, action=action, **columns))


def record_sanction_action(moderator: User, action: AuditAction, sanction: Sanction) -> None:
    record_action(moderator, action, group_id=sanction.group_id, sanction_id=sanction.id)


def record_book_action(moderator: User, action: AuditAction, book: Book) -> None:
    record_action(moderator, action, book_id=book.id, subject=book.title)
