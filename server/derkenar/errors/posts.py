from derkenar.errors.common import ApiError


class ContentRemovedError(ApiError):
    status = 409
    code = "content_removed"
    message = "Content that a moderator removed cannot be edited, liked or commented on"
