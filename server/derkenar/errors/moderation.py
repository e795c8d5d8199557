from derkenar.errors.common import ApiError


class ReportLimitReachedError(ApiError):
    status = 429
    code = "report_limit_reached"
    message = "A user can send 20 reports in any 24 hours"


class AlreadyDecidedError(ApiError):
    status = 409
    code = "already_decided"
    message = "A different decision has already been made"


class AuthorDeletedError(ApiError):
    status = 409
    code = "author_deleted"
    message = "A deleted account cannot be suspended"


class AppealUnavailableError(ApiError):
    status = 409
    code = "appeal_unavailable"
    message = "The sanction has already been appealed or reversed"


class TermListFullError(ApiError):
    status = 409
    code = "term_list_full"
    message = "The list of flagged terms has reached its maximum size"
