from tests.permissions.expectations import NOT_BLOCKED, PRIVATE, SIGNED_IN, SOCIAL_WRITE, Route
from tests.support.shelf_imports import ISBN, build_csv, build_row

SHELVED_BOOK = {"bookId": "{own_shelved_edition.id}"}
OTHER_IMPORT = {"importId": "{shelf_import[id]}", "rowId": "{shelf_import[row_id]}"}
BOOK = {"bookId": "{book.id}"}

ROUTES = [
    Route("GET /users/{userId}/shelf", NOT_BLOCKED),
    Route("GET /users/{userId}/shelf-counts", NOT_BLOCKED),
    Route("PUT /shelf/{bookId}", SIGNED_IN, {"shelf": "read"}),
    Route("DELETE /shelf/{bookId}", SIGNED_IN, path=SHELVED_BOOK),
    Route("PUT /shelf/{bookId}/edition", SIGNED_IN, BOOK, path=SHELVED_BOOK),
    Route("GET /shelf-export", SIGNED_IN),
    Route("GET /shelf-imports", SIGNED_IN),
    Route("POST /shelf-imports", SOCIAL_WRITE, build_file=lambda: build_csv([build_row()])),
    Route("POST /shelf-imports/isbns", SOCIAL_WRITE, {"text": ISBN, "shelf": "want"}),
    Route("GET /shelf-imports/{importId}", PRIVATE, path=OTHER_IMPORT),
    Route("DELETE /shelf-imports/{importId}", PRIVATE, path=OTHER_IMPORT),
    Route("GET /shelf-imports/{importId}/rows", PRIVATE, path=OTHER_IMPORT),
    Route("PUT /shelf-imports/{importId}/rows/{rowId}/book", PRIVATE, BOOK, path=OTHER_IMPORT),
    Route("PUT /shelf-imports/{importId}/confirmation", PRIVATE | SOCIAL_WRITE, path=OTHER_IMPORT),
    Route("PUT /shelf-imports/{importId}/confirmation", SOCIAL_WRITE),
]
