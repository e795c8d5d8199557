from flask import Flask, Response, current_app, request
from limits import RateLimitItemPerMinute
from sqlalchemy.exc import SQLAlchemyError

from derkenar.api.authentication import (
    authenticate_request,
    get_actor,
    get_client_address,
    is_public_view,
)
from derkenar.api.error_handlers import handle_database_error
from derkenar.api.uploads import get_max_upload_bytes
from derkenar.database import commit_transaction
from derkenar.integrations.rate_limits import enforce_rate_limit

WRITE_METHODS = {"POST", "PUT", "PATCH", "DELETE"}
WRITE_LIMIT = RateLimitItemPerMinute(600)


def register_request_hooks(app: Flask) -> None:
    app.before_request(prepare_request)
    app.after_request(commit_successful_request)


def prepare_request() -> None:
    """No database connection is held while a body arrives, so slow clients cannot exhaust them."""
    if request.endpoint in (None, "static") or request.method == "OPTIONS":
        return
    view = current_app.view_functions[request.endpoint]
    if max_upload_bytes := get_max_upload_bytes(view):
        request.max_content_length = max_upload_bytes
        authorize_request(is_public_view(view))
        commit_transaction()
    else:
        if request.method in WRITE_METHODS:
            request.get_data(cache=True)
        authorize_request(is_public_view(view))


def authorize_request(is_public: bool) -> None:
    is_write = request.method in WRITE_METHODS
    if not is_public:
        authenticate_request(is_write=is_write)
    if is_write:
        client = get_client_address() if is_public else get_actor().id
        enforce_rate_limit(WRITE_LIMIT, f"write:{client}")


def commit_successful_request(response: Response) -> Response:
    """A failed request is rolled back when Flask-SQLAlchemy closes its session."""
    if response.status_code < 400:
        try:
            commit_transaction()
        except SQLAlchemyError as error:
            # Flask would answer 500 for any exception that leaves an after-request hook.
            return handle_database_error(error)
    return response
