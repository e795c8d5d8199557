from uuid import UUID

from apiflask import APIBlueprint

from derkenar.api.authentication import get_actor
from derkenar.queries import catalog
from derkenar.queries.books import get_book
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.books import BookSchema, BookSearchQuery
from derkenar.schemas.catalog import (
    BookCorrectionRequest,
    BookCorrectionSchema,
    BookSuggestionSchema,
    CatalogQueueCountsSchema,
    CorrectionDecisionRequest,
    CreateBookRequest,
    MergeBookRequest,
    SuggestionDecisionRequest,
    UpdateBookRequest,
)
from derkenar.schemas.summaries import BookSummarySchema
from derkenar.services.catalog import corrections, editing, merging, suggestions

blueprint = APIBlueprint("catalog", __name__)


@blueprint.get("/moderation/books")
@blueprint.input(BookSearchQuery, location="query", arg_name="query")
@blueprint.output(Page[BookSummarySchema])
def search_catalog(query: BookSearchQuery) -> Page[BookSummarySchema]:
    return catalog.search_catalog(get_actor(), query)


@blueprint.post("/moderation/books")
@blueprint.input(CreateBookRequest, arg_name="body")
@blueprint.output(BookSchema, status_code=201)
def create_book(body: CreateBookRequest) -> BookSchema:
    return get_book(get_actor(), editing.create_book(get_actor(), body).id)


@blueprint.patch("/moderation/books/<uuid:book_id>")
@blueprint.input(UpdateBookRequest, arg_name="body")
@blueprint.output(BookSchema)
def update_book(book_id: UUID, body: UpdateBookRequest) -> BookSchema:
    return get_book(get_actor(), editing.update_book(get_actor(), book_id, body).id)


@blueprint.put("/moderation/books/<uuid:book_id>/merge")
@blueprint.input(MergeBookRequest, arg_name="body")
@blueprint.output(BookSchema)
def merge_book(book_id: UUID, body: MergeBookRequest) -> BookSchema:
    return get_book(get_actor(), merging.merge_books(get_actor(), book_id, body.target_book_id).id)


@blueprint.get("/moderation/books/queue-counts")
@blueprint.output(CatalogQueueCountsSchema)
def count_catalog_queue() -> CatalogQueueCountsSchema:
    return catalog.count_queue_items(get_actor())


@blueprint.get("/moderation/books/suggestions")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[BookSuggestionSchema])
def list_book_suggestions(query: PageQuery) -> Page[BookSuggestionSchema]:
    return catalog.list_suggestions(get_actor(), query)


@blueprint.put("/moderation/books/suggestions/decision")
@blueprint.input(SuggestionDecisionRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def decide_book_suggestions(body: SuggestionDecisionRequest) -> str:
    suggestions.decide_suggestions(get_actor(), body)
    return ""


@blueprint.post("/books/<uuid:book_id>/corrections")
@blueprint.input(BookCorrectionRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def submit_book_correction(book_id: UUID, body: BookCorrectionRequest) -> str:
    corrections.submit_correction(get_actor(), book_id, body)
    return ""


@blueprint.get("/moderation/books/corrections")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[BookCorrectionSchema])
def list_book_corrections(query: PageQuery) -> Page[BookCorrectionSchema]:
    return catalog.list_corrections(get_actor(), query)


@blueprint.put("/moderation/books/corrections/<uuid:correction_id>/decision")
@blueprint.input(CorrectionDecisionRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def decide_book_correction(correction_id: UUID, body: CorrectionDecisionRequest) -> str:
    corrections.decide_correction(get_actor(), correction_id, body)
    return ""
