from limits import RateLimitItemPerDay
from sqlalchemy import func, select

from derkenar.access.books import get_visible_book
from derkenar.access.users import require_social_write_access
from derkenar.database import lock_row, update_row
from derkenar.extensions import db
from derkenar.integrations.rate_limits import enforce_rate_limit
from derkenar.models.book import Book, BookStatus
from derkenar.models.user import User
from derkenar.schemas.books import SuggestBookRequest
from derkenar.services.books.indexing import save_books

SUGGESTION_LIMIT = RateLimitItemPerDay(200)


def suggest_book(actor: User, request: SuggestBookRequest) -> tuple[Book, bool]:
    """Return the book and whether this call submitted it. A known ISBN returns its record."""
    require_social_write_access(actor)
    # No row exists to lock yet, so concurrent suggestions of one book meet on an advisory lock.
    lock_key = f"book-suggestion:{request.isbn13 or actor.id}"
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_key, 0))))

    book = find_existing_book(actor, request)
    if book and (book.merged_into_id or book.status != BookStatus.REJECTED):
        return get_visible_book(actor, book.id), False

    enforce_rate_limit(SUGGESTION_LIMIT, f"book-suggestion:{actor.id}")
    values = request.model_dump() | {"status": BookStatus.PENDING, "suggested_by_id": actor.id}
    if book:
        # One rejected suggestion must not keep a real ISBN out of the catalog.
        lock_row(book)
        update_row(book, values | {"rejection_reason": None})
    else:
        book = Book(**values)
    save_books([book])
    return book, True


def find_existing_book(actor: User, request: SuggestBookRequest) -> Book | None:
    if request.isbn13:
        return db.session.scalar(select(Book).where(Book.isbn13 == request.isbn13))
    # Without an ISBN, a repeated request is recognized by its content.
    return db.session.scalar(
        select(Book).filter_by(suggested_by_id=actor.id, **request.model_dump()).limit(1)
    )
