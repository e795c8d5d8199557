from derkenar.errors.common import ApiError


class IncorrectPasswordError(ApiError):
    # The session is still valid, so the status is not 401.
    status = 403
    code = "incorrect_password"
    message = "The password is incorrect"


class InvalidCodeError(ApiError):
    status = 422
    code = "invalid_code"
    message = "The code is incorrect, expired, used or out of attempts"
