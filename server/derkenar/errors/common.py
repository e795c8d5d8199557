from typing import ClassVar


class ApiError(Exception):
    """An error that clients see. The app translates `code`; `message` is for developers."""

    status: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"
    message: str = "Internal server error"

    def __init__(self, message: str | None = None, **details: object) -> None:
        """`details` are further fields of `ErrorBodySchema`."""
        self.message = message or self.message
        self.details = details
        super().__init__(self.message)


class UnauthorizedError(ApiError):
    status = 401
    code = "unauthorized"
    message = "The session token is missing, invalid or expired"


class ForbiddenError(ApiError):
    status = 403
    code = "forbidden"
    message = "The user lacks the role that this action requires"


class NotFoundError(ApiError):
    status = 404
    code = "not_found"
    message = "Resource not found"


class MethodNotAllowedError(ApiError):
    status = 405
    code = "method_not_allowed"
    message = "The route does not accept this HTTP method"


class PayloadTooLargeError(ApiError):
    status = 413
    code = "payload_too_large"
    message = "The request body exceeds the size limit of this route"


class InvalidInputError(ApiError):
    status = 422
    code = "invalid_input"
    message = "The request is invalid"


class RateLimitedError(ApiError):
    status = 429
    code = "rate_limited"
    message = "Rate limit exceeded"


class ServiceUnavailableError(ApiError):
    status = 503
    code = "service_unavailable"
    message = "The service is temporarily unavailable; retry the request"
