from sqlalchemy import select, update
from sqlalchemy.orm import aliased

from derkenar.database import update_row
from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.models.poll import PollOption, PollVote


def merge_poll_options(duplicate: Book, target: Book) -> None:
    """In each poll that lists both books, move the duplicate's votes and win to the target."""
    kept = aliased(PollOption)
    pairs = db.session.execute(
        select(PollOption, kept)
        .join(kept, kept.poll_id == PollOption.poll_id)
        .where(PollOption.book_id == duplicate.id, kept.book_id == target.id)
        .with_for_update()
    )
    for duplicate_option, target_option in pairs.all():
        # A member has one vote in a book poll, so no moved vote collides.
        db.session.execute(
            update(PollVote)
            .filter_by(option_id=duplicate_option.id)
            .values(option_id=target_option.id)
        )
        db.session.delete(duplicate_option)
        db.session.flush()
        if duplicate_option.is_winner:
            update_row(target_option, {"is_winner": True})
