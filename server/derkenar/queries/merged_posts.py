"""Lists that merge the newest posts of several authors, clubs or books, each read by index."""

from collections.abc import Callable
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Subquery, bindparam, select, true, tuple_

from derkenar.access.posts import is_post_visible
from derkenar.models.post import Post
from derkenar.queries.pagination import ROW_LIMIT, AnySelect, PaginatedStatement
from derkenar.queries.posts import select_posts

Condition = ColumnElement[bool]

CURSOR = tuple_(
    bindparam("cursor_0", type_=Post.created_at.type), bindparam("cursor_1", type_=Post.id.type)
)
SORT_KEY_ADAPTER: TypeAdapter[Any] = TypeAdapter(tuple[datetime, UUID])


def select_newest_keys(*conditions: Condition) -> AnySelect:
    """Select the sort keys of one page. Visibility precedes the limit, so no gap appears."""
    return (
        select(Post.created_at, Post.id)
        .where(*conditions, is_post_visible())
        .order_by(Post.created_at.desc(), Post.id.desc())
        .limit(ROW_LIMIT)
        .correlate_except(Post)
    )


def select_keys_per_source(sources: Subquery, *conditions: Condition) -> AnySelect:
    """Select one page of sort keys for each row of `sources`, to which `conditions` refer."""
    # With a literal limit near the average row count, PostgreSQL sorts all rows of a source.
    # The subquery hides the value, so it reads the index in order, also for a large source.
    keys = select_newest_keys(*conditions).limit(select(ROW_LIMIT).scalar_subquery()).lateral()
    return select(keys).join_from(sources, keys, true())


def paginate_merged_posts(select_keys: Callable[[Condition], Subquery]) -> PaginatedStatement:
    """`select_keys` takes the cursor condition and selects the sort keys of visible posts."""
    return PaginatedStatement(
        first_page=select_page(select_keys(true())),
        next_page=select_page(select_keys(tuple_(Post.created_at, Post.id) < CURSOR)),
        sort_key_adapter=SORT_KEY_ADAPTER,
    )


def select_page(keys: Subquery) -> AnySelect:
    newest_keys = select(keys).order_by(keys.c.created_at.desc(), keys.c.id.desc())
    page = newest_keys.limit(ROW_LIMIT).subquery()
    return (
        select_posts()
        .add_columns(page.c.created_at.label("sort_key_0"), page.c.id.label("sort_key_1"))
        .join_from(page, Post, Post.id == page.c.id)
        .order_by(page.c.created_at.desc(), page.c.id.desc())
    )
