from uuid import UUID

from apiflask import APIBlueprint

from derkenar.api.authentication import get_actor
from derkenar.queries import book_collections, books
from derkenar.queries.book_search import search
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.books import (
    BookCollectionQuery,
    BookReaderSchema,
    BookSchema,
    BookSearchQuery,
    ContributorBooksQuery,
    JoinWorksRequest,
    SuggestBookRequest,
    WorkSummarySchema,
)
from derkenar.schemas.summaries import BookSummarySchema
from derkenar.services.books import suggestions, works

blueprint = APIBlueprint("books", __name__)


@blueprint.get("/books")
@blueprint.input(BookSearchQuery, location="query", arg_name="query")
@blueprint.output(Page[WorkSummarySchema])
def search_books(query: BookSearchQuery) -> Page[WorkSummarySchema]:
    return search.search_books(get_actor(), query)


@blueprint.post("/books")
@blueprint.input(SuggestBookRequest, arg_name="body")
@blueprint.output(BookSchema, status_code=201)
def suggest_book(body: SuggestBookRequest) -> tuple[BookSchema, int]:
    """Create a pending book, or answer 200 with the record that already has its ISBN."""
    book, is_created = suggestions.suggest_book(get_actor(), body)
    return books.get_book(get_actor(), book.id), 201 if is_created else 200


@blueprint.get("/books/<uuid:book_id>")
@blueprint.output(BookSchema)
def get_book(book_id: UUID) -> BookSchema:
    return books.get_book(get_actor(), book_id)


@blueprint.get("/books/<uuid:book_id>/editions")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[BookSummarySchema])
def list_other_editions(book_id: UUID, query: PageQuery) -> Page[BookSummarySchema]:
    return books.list_other_editions(get_actor(), book_id, query)


@blueprint.get("/books/<uuid:book_id>/readers")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[BookReaderSchema])
def list_followed_readers(book_id: UUID, query: PageQuery) -> Page[BookReaderSchema]:
    return books.list_followed_readers(get_actor(), book_id, query)


@blueprint.get("/book-collections")
@blueprint.input(BookCollectionQuery, location="query", arg_name="query")
@blueprint.output(Page[BookSummarySchema])
def list_collection_books(query: BookCollectionQuery) -> Page[BookSummarySchema]:
    return book_collections.list_collection_books(get_actor(), query)


@blueprint.get("/contributor-works")
@blueprint.input(ContributorBooksQuery, location="query", arg_name="query")
@blueprint.output(Page[WorkSummarySchema])
def list_contributor_works(query: ContributorBooksQuery) -> Page[WorkSummarySchema]:
    return books.list_contributor_works(get_actor(), query)


@blueprint.put("/moderation/books/<uuid:book_id>/work")
@blueprint.input(JoinWorksRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def join_works(book_id: UUID, body: JoinWorksRequest) -> str:
    works.join_works(get_actor(), book_id, body.book_id)
    return ""


@blueprint.delete("/moderation/books/<uuid:book_id>/work")
@blueprint.output({}, status_code=204)
def split_edition(book_id: UUID) -> str:
    works.split_edition(get_actor(), book_id)
    return ""
