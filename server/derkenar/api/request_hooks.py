from flask import Flask, Response, current_app, request
from limits import RateLimitItemPerMinute

from derkenar.api.authentication import (
    authenticate_request,
    get_actor,
    get_client_address,
    is_public_view,
)
from derkenar.database import commit_transaction
from derkenar.integrations.rate_limits import enforce_rate_limit

WRITE_METHODS = {"POST", "PUT", "PATCH", "DELETE"}
WRITE_LIMIT = RateLimitItemPerMinute(600)


def register_request_hooks(app: Flask) -> None:
    app.before_request(authorize_request)
    app.after_request(commit_successful_request)


def authorize_request() -> None:
    if request.endpoint in (None, "static") or request.method == "OPTIONS":
        return
    is_public = is_public_view(current_app.view_functions[request.endpoint])
    if not is_public:
        authenticate_request()
    if request.method in WRITE_METHODS:
        client = get_client_address() if is_public else get_actor().id
        enforce_rate_limit(WRITE_LIMIT, f"write:{client}")


def commit_successful_request(response: Response) -> Response:
    """A failed request is rolled back when Flask-SQLAlchemy closes its session."""
    if response.status_code < 400:
        commit_transaction()
    return response
