from derkenar.errors.common import ApiError


class IsbnTakenError(ApiError):
    status = 409
    code = "isbn_taken"
    message = "Another book has this isbn13"


class SuggestionAlreadyDecidedError(ApiError):
    status = 409
    code = "suggestion_already_decided"
    message = "A book in bookIds is published and can no longer be rejected"


class CorrectionEmptyError(ApiError):
    status = 422
    code = "correction_empty"
    message = "A correction needs a changed field or a note"


ISBN_CONSTRAINT_ERRORS = {"uq_books_isbn13": IsbnTakenError}
