from tests.factories.users import PASSWORD
from tests.permissions.expectations import NOT_SUSPENDED, PUBLIC, SIGNED_IN, Route, refuse_all_roles

# Every role reaches the check of the mailed code, which no role passes without the mail.
WRONG_CODE = refuse_all_roles("invalid_code")
CODE = {"code": "00000000"}
CREDENTIALS = {"email": "{actor.email}", "password": PASSWORD}
NEW_CREDENTIALS = {"email": "{unique_name}@example.com", "password": PASSWORD}
NEW_ACCOUNT = NEW_CREDENTIALS | {"displayName": "Elif", "handle": "{unique_name}"}
PASSWORD_RESET = CODE | {"email": "{owner.email}", "newPassword": PASSWORD}
SETTING = {"category": "likes", "isEnabled": False, "isMailEnabled": False}

ROUTES = [
    Route("GET /health", PUBLIC),
    Route("GET /auth/handle-availability", PUBLIC, query={"handle": "elif"}),
    Route("POST /auth/signup", PUBLIC, NEW_ACCOUNT),
    Route("POST /auth/login", PUBLIC, CREDENTIALS),
    Route("POST /auth/logout", SIGNED_IN),
    Route("POST /auth/password-reset-codes", PUBLIC, {"email": "{actor.email}"}),
    Route("POST /auth/password-reset", WRONG_CODE, PASSWORD_RESET),
    Route("GET /me", SIGNED_IN),
    Route("PATCH /me", NOT_SUSPENDED, {"bio": "A reader"}),
    Route("DELETE /me", SIGNED_IN, {"password": PASSWORD}),
    Route("PUT /me/rules-acceptance", SIGNED_IN),
    Route("PUT /me/password", SIGNED_IN, {"password": PASSWORD, "newPassword": "{unique_name}"}),
    Route("POST /me/email-change-codes", SIGNED_IN, NEW_CREDENTIALS),
    Route("PUT /me/email", WRONG_CODE | SIGNED_IN, CODE),
    Route("POST /me/email-verification-codes", SIGNED_IN),
    Route("PUT /me/email-verification", WRONG_CODE | SIGNED_IN, CODE),
    Route("DELETE /me/other-sessions", SIGNED_IN),
    Route("GET /me/export", SIGNED_IN),
    Route("POST /devices", SIGNED_IN, {"token": "{unique_name}", "platform": "ios"}),
    Route("GET /me/notification-settings", SIGNED_IN),
    Route("PUT /me/notification-settings", SIGNED_IN, SETTING),
    Route("GET /notifications", SIGNED_IN),
    Route("GET /notifications/unread-count", SIGNED_IN),
    Route("PUT /notifications/read-marker", SIGNED_IN, {"until": "2026-01-01T00:00:00Z"}),
]
