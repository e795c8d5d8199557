from uuid import UUID

from sqlalchemy import Subquery, bindparam, select

from derkenar.access.books import get_visible_book
from derkenar.models.book import Book
from derkenar.models.post import Post, PostKind
from derkenar.models.user import User
from derkenar.queries.merged_posts import Condition, paginate_merged_posts, select_keys_per_source
from derkenar.queries.pagination import fetch_page
from derkenar.queries.posts import paginate_posts
from derkenar.schemas.base import Page
from derkenar.schemas.posts import BookReviewsQuery, PostSchema, ReviewScope

IS_REVIEW = Post.kind == PostKind.REVIEW


def select_work_review_keys(is_after_cursor: Condition) -> Subquery:
    editions = select(Book.id).where(Book.work_id == bindparam("work_id")).subquery()
    is_of_edition = Post.book_id == editions.c.id
    return select_keys_per_source(editions, is_of_edition, IS_REVIEW, is_after_cursor).subquery()


REVIEWS_BY_SCOPE = {
    ReviewScope.EDITION: paginate_posts(Post.book_id == bindparam("book_id"), IS_REVIEW),
    ReviewScope.WORK: paginate_merged_posts(select_work_review_keys),
}


def list_book_reviews(viewer: User, book_id: UUID, query: BookReviewsQuery) -> Page[PostSchema]:
    book = get_visible_book(viewer, book_id)
    reviews = REVIEWS_BY_SCOPE[query.scope]
    return fetch_page(
        reviews, PostSchema, query, viewer_id=viewer.id, book_id=book.id, work_id=book.work_id
    )
