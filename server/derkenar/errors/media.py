from derkenar.errors.common import ApiError


class MediaNotFoundError(ApiError):
    status = 422
    code = "media_not_found"
    message = "A media key is unknown, purged or uploaded by another user"
