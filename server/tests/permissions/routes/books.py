from tests.permissions.expectations import MODERATORS, SIGNED_IN, SOCIAL_WRITE, Route

NEW_BOOK = {"title": "{unique_name}", "authors": ["Oğuz Atay"]}
APPROVAL = {"bookIds": ["{pending_book.id}"], "decision": "approve"}
DISMISSAL = {"decision": "dismiss"}
MERGE = {"targetBookId": "{own_shelved_edition.id}"}

ROUTES = [
    Route("GET /books", SIGNED_IN, query={"q": "madonna"}),
    Route("POST /books", SOCIAL_WRITE, NEW_BOOK),
    Route("GET /books/{bookId}", SIGNED_IN),
    Route("GET /books/{bookId}/editions", SIGNED_IN),
    Route("GET /books/{bookId}/readers", SIGNED_IN),
    Route("POST /books/{bookId}/corrections", SOCIAL_WRITE, {"pages": 200}),
    Route("GET /book-collections", SIGNED_IN, query={"collection": "top_rated"}),
    Route("GET /contributor-works", SIGNED_IN, query={"name": "Oğuz Atay"}),
    Route("GET /moderation/books", MODERATORS),
    Route("POST /moderation/books", MODERATORS, NEW_BOOK),
    Route("PATCH /moderation/books/{bookId}", MODERATORS, {"pages": 200}),
    Route("PUT /moderation/books/{bookId}/merge", MODERATORS, MERGE),
    Route("PUT /moderation/books/{bookId}/work", MODERATORS, {"bookId": "{pending_book.id}"}),
    Route("DELETE /moderation/books/{bookId}/work", MODERATORS),
    Route("GET /moderation/books/queue-counts", MODERATORS),
    Route("GET /moderation/books/suggestions", MODERATORS),
    Route("PUT /moderation/books/suggestions/decision", MODERATORS, APPROVAL),
    Route("GET /moderation/books/corrections", MODERATORS),
    Route("PUT /moderation/books/corrections/{correctionId}/decision", MODERATORS, DISMISSAL),
]
