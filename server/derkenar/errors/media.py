from derkenar.errors.common import ApiError


class MediaNotFoundError(ApiError):
    status = 422
    code = "media_not_found"
    message = "A media key is unknown, purged or uploaded by another user"


class PhotoTooLargeError(ApiError):
    status = 413
    code = "photo_too_large"
    message = "The file is larger than 10 MB"


class PhotoResolutionTooHighError(ApiError):
    status = 422
    code = "photo_resolution_too_high"
    message = "The image has more than 50 megapixels"


class PhotoFormatUnsupportedError(ApiError):
    status = 422
    code = "photo_format_unsupported"
    message = "The file is neither JPEG nor PNG"


class PhotoCorruptError(ApiError):
    status = 422
    code = "photo_corrupt"
    message = "The image data is truncated or corrupt"


class MediaStorageFullError(ApiError):
    status = 507
    code = "media_storage_full"
    message = "The media storage has no free space; retry the upload later"
