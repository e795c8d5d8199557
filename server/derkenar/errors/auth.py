from derkenar.errors.common import ApiError


class InvalidCredentialsError(ApiError):
    status = 401
    code = "invalid_credentials"
    message = "Incorrect e-mail or password"


class EmailTakenError(ApiError):
    status = 409
    code = "email_taken"
    message = "An account with this email already exists"


class HandleTakenError(ApiError):
    status = 409
    code = "handle_taken"
    message = "An account with this handle already exists"


class RulesNotAcceptedError(ApiError):
    status = 403
    code = "rules_not_accepted"
    message = "The user has not accepted the community rules"


class AccountSuspendedError(ApiError):
    status = 403
    code = "account_suspended"
    message = "The account is suspended"
