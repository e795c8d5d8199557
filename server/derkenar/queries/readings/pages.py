"""Shows stored pages in the viewer's own edition."""

from typing import Any
from uuid import UUID

from derkenar.access.readings import Progress, ReadingAccess, get_progress
from derkenar.models.user import User
from derkenar.queries.pagination import PaginatedStatement, fetch_page_rows
from derkenar.schemas.base import ItemT, Page, PageQuery
from derkenar.schemas.readings import ViewerPageQuery, ViewerPageSchema
from derkenar.utils.pages import convert_page


def build_parameters(access: ReadingAccess, **parameters: object) -> dict[str, object]:
    return {
        "viewer_id": access.actor.id,
        "viewer_position": access.progress.position,
        "reading_id": access.reading.id,
        "club_id": access.reading.club_id,
        "work_id": access.work_id,
        "reveal": False,
    } | parameters


def build_viewer_page(progress: Progress, page: int, page_count: int) -> ViewerPageSchema:
    return ViewerPageSchema(
        page=convert_page(page, page_count, progress.page_count),
        is_approximate=page_count != progress.page_count,
        is_reached=page / page_count <= progress.position,
    )


def add_viewer_page(access: ReadingAccess, row: dict[str, Any]) -> dict[str, Any]:
    return row | {"viewer_page": build_viewer_page(access.progress, row["page"], row["page_count"])}


def fetch_with_viewer_pages(
    paginated: PaginatedStatement,
    schema: type[ItemT],
    query: PageQuery,
    access: ReadingAccess,
    **parameters: object,
) -> Page[ItemT]:
    """Like `fetch_page`, for rows that have `page` and `page_count` columns."""
    rows, next_cursor = fetch_page_rows(paginated, query, **build_parameters(access, **parameters))
    items = [schema.model_validate(add_viewer_page(access, row)) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


def get_viewer_page(viewer: User, book_id: UUID, query: ViewerPageQuery) -> ViewerPageSchema:
    return build_viewer_page(get_progress(viewer, book_id), query.page, query.page_count)
