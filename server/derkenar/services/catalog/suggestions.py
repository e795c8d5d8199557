"""Moderators' decisions on pending books."""

from collections.abc import Sequence

from sqlalchemy import select

from derkenar.access.books import lock_books
from derkenar.access.users import require_moderator
from derkenar.errors.catalog import SuggestionAlreadyDecidedError
from derkenar.errors.common import NotFoundError
from derkenar.extensions import db
from derkenar.models.book import Book, BookStatus
from derkenar.models.moderation import AuditAction
from derkenar.models.notification import NotificationKind
from derkenar.models.shelf_import import ShelfImportRow, ShelfImportRowStatus
from derkenar.models.user import User
from derkenar.schemas.catalog import SuggestionDecisionRequest
from derkenar.services.books.indexing import save_books
from derkenar.services.moderation.audit import record_book_action
from derkenar.services.notifications.content import NotificationContent
from derkenar.services.notifications.delivery import notify_users


def decide_suggestions(actor: User, request: SuggestionDecisionRequest) -> None:
    """Publish or reject the books. An approval also reverses an earlier rejection."""
    require_moderator(actor)
    books = lock_books(request.book_ids)
    if len(books) < len(set(request.book_ids)):
        raise NotFoundError

    is_approval = request.decision == "approve"
    status = BookStatus.PUBLISHED if is_approval else BookStatus.REJECTED
    action = AuditAction.BOOK_APPROVED if is_approval else AuditAction.BOOK_REJECTED
    undecided_books = [book for book in books if book.status != status and not book.merged_into_id]
    for book in undecided_books:
        if book.status == BookStatus.PUBLISHED:
            raise SuggestionAlreadyDecidedError
        book.status = status
        book.rejection_reason = None if is_approval else request.reason
        record_book_action(actor, action, book)
    save_books(undecided_books)

    for book in keep_one_per_importer(undecided_books) if is_approval else undecided_books:
        notify_suggester(book, book)


def keep_one_per_importer(books: Sequence[Book]) -> list[Book]:
    """One shelf import can create hundreds of books, whose approvals would fill an inbox."""
    imported_ids = set(
        db.session.scalars(
            select(ShelfImportRow.book_id).where(
                ShelfImportRow.book_id.in_([book.id for book in books]),
                ShelfImportRow.status != ShelfImportRowStatus.MATCHED,
            )
        )
    )
    book_by_importer = {book.suggested_by_id: book for book in books if book.id in imported_ids}
    return [*book_by_importer.values(), *(book for book in books if book.id not in imported_ids)]


def notify_suggester(suggestion: Book, resulting_book: Book) -> None:
    if suggestion.suggested_by_id is None:
        return
    content = NotificationContent(
        kind=(
            NotificationKind.SUGGESTION_APPROVED
            if resulting_book.is_listed
            else NotificationKind.SUGGESTION_REJECTED
        ),
        link=f"books/{resulting_book.id}",
        subject=resulting_book.title,
        detail=resulting_book.rejection_reason,
    )
    notify_users([suggestion.suggested_by_id], content)
