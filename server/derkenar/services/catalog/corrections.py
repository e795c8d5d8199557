from uuid import UUID

from limits import RateLimitItemPerDay
from sqlalchemy import delete, select

from derkenar.access.books import lock_visible_book
from derkenar.access.lookup import get_row
from derkenar.access.users import require_moderator, require_social_write_access
from derkenar.database import insert_row
from derkenar.errors.catalog import CorrectionEmptyError
from derkenar.errors.common import NotFoundError
from derkenar.extensions import db
from derkenar.integrations.rate_limits import enforce_rate_limit
from derkenar.models.book_correction import BookCorrection
from derkenar.models.moderation import AuditAction
from derkenar.models.notification import NotificationKind
from derkenar.models.user import User
from derkenar.schemas.catalog import BookCorrectionRequest, CorrectionDecisionRequest
from derkenar.services.catalog.editing import apply_book_changes
from derkenar.services.moderation.audit import record_book_action
from derkenar.services.notifications.content import NotificationContent
from derkenar.services.notifications.delivery import notify_users

CORRECTION_LIMIT = RateLimitItemPerDay(100)


def submit_correction(actor: User, book_id: UUID, request: BookCorrectionRequest) -> None:
    """Store the fields of `request` that differ from the book. A repeat is ignored."""
    require_social_write_access(actor)
    book = lock_visible_book(actor, book_id)
    proposed_values = request.model_dump(exclude_unset=True, exclude={"note"})
    changes = {
        name: value for name, value in proposed_values.items() if value != getattr(book, name)
    }
    if not changes and not request.note:
        raise CorrectionEmptyError

    values = {
        "book_id": book.id,
        "author_id": actor.id,
        "changes": changes,
        "note": request.note or None,
    }
    if db.session.scalar(select(BookCorrection.id).filter_by(**values).limit(1)) is None:
        enforce_rate_limit(CORRECTION_LIMIT, f"book-correction:{actor.id}")
        insert_row(BookCorrection(**values))


def decide_correction(actor: User, correction_id: UUID, request: CorrectionDecisionRequest) -> None:
    require_moderator(actor)
    has_id = BookCorrection.id == correction_id
    correction = get_row(BookCorrection, has_id)
    book = lock_visible_book(actor, correction.book_id)
    # Another moderator may have decided while this transaction waited for the lock.
    if not db.session.scalar(delete(BookCorrection).where(has_id).returning(BookCorrection.id)):
        raise NotFoundError

    if request.decision == "apply":
        apply_book_changes(book, correction.changes)
        content = NotificationContent(
            NotificationKind.CORRECTION_APPLIED, link=f"books/{book.id}", subject=book.title
        )
        notify_users([correction.author_id], content)
        record_book_action(actor, AuditAction.CORRECTION_APPLIED, book)
    else:
        record_book_action(actor, AuditAction.CORRECTION_DISMISSED, book)
