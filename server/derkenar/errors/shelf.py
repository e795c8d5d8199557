from derkenar.errors.common import ApiError


class NotOnShelfError(ApiError):
    status = 409
    code = "not_on_shelf"
    message = "The book is not on the shelf, or was removed from it after changedAt"


class EditionAlreadyShelvedError(ApiError):
    status = 409
    code = "edition_already_shelved"
    message = "The target edition already has a shelf entry"


class DifferentWorkError(ApiError):
    status = 422
    code = "different_work"
    message = "bookId is not an edition of the same work"
