from typing import Any

from sqlalchemy import ColumnElement, case, func, select, tuple_, update

from derkenar.access.books import is_book_listed
from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.models.book_index import PopularityTier, SearchDocument

TOP_TIER_SIZE = 1_000
POPULAR_TIER_SIZE = 20_000


def refresh_search_popularity() -> None:
    """Copy shelf counts to the search documents and sort the documents into tiers."""
    order: list[ColumnElement[Any]] = [Book.shelf_count.desc(), Book.id.desc()]
    ranks = (
        select(Book.id, func.row_number().over(order_by=order).label("rank"))
        .where(is_book_listed())
        .order_by(*order)
        .limit(POPULAR_TIER_SIZE)
        .subquery()
    )
    tier = case(
        (ranks.c.rank <= TOP_TIER_SIZE, PopularityTier.TOP.value),
        (ranks.c.rank.is_not(None), PopularityTier.POPULAR.value),
        else_=PopularityTier.DEFAULT.value,
    )
    # A document that another transaction is writing waits for the next run.
    outdated = (
        select(SearchDocument.book_id, Book.shelf_count, tier.label("tier"))
        .join(Book, Book.id == SearchDocument.book_id)
        .outerjoin(ranks, ranks.c.id == Book.id)
        .where(
            tuple_(SearchDocument.popularity, SearchDocument.tier) != tuple_(Book.shelf_count, tier)
        )
        .with_for_update(of=SearchDocument, key_share=True, skip_locked=True)
        .subquery()
    )
    db.session.execute(
        update(SearchDocument)
        .where(SearchDocument.book_id == outdated.c.book_id)
        .values(popularity=outdated.c.shelf_count, tier=outdated.c.tier)
        .execution_options(synchronize_session=False)
    )
