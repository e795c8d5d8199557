from derkenar.errors.common import ApiError


class PageCountRequiredError(ApiError):
    status = 409
    code = "page_count_required"
    message = "The user's edition has no page count; set pageCount on its shelf entry"


class ReadingFinishedError(ApiError):
    status = 409
    code = "reading_finished"
    message = "The schedule of a finished reading cannot change"


class ReadingHasNotesError(ApiError):
    status = 409
    code = "reading_has_notes"
    message = "A reading that has notes cannot be deleted"


class ScheduleFullError(ApiError):
    status = 409
    code = "schedule_full"
    message = "The reading has the maximum number of checkpoints"
