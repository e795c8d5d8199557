"""The public web pages."""

from urllib.parse import quote, urlencode, urlunsplit

from apiflask import APIBlueprint
from flask import Response, request
from pydantic import ValidationError

from derkenar.api.authentication import allow_anonymous, get_client_address
from derkenar.api.html import render_page
from derkenar.errors.auth import InvalidCredentialsError
from derkenar.errors.common import RateLimitedError
from derkenar.schemas.auth import SignInRequest
from derkenar.services import auth
from derkenar.services.account.deletion import erase_account

blueprint = APIBlueprint("pages", __name__, enable_openapi=False)


@blueprint.get("/<any(rules, privacy, contact):name>")
@allow_anonymous
def get_information_page(name: str) -> Response:
    return render_page(f"{name}.html")


@blueprint.get("/account-deletion")
@allow_anonymous
def get_account_deletion_page() -> Response:
    return render_page("account_deletion.html")


@blueprint.post("/account-deletion")
@allow_anonymous
def submit_account_deletion_form() -> Response:
    form = request.form
    try:
        credentials = SignInRequest(email=form.get("email", ""), password=form.get("password", ""))
        user = auth.sign_in(credentials, get_client_address())
    except (ValidationError, InvalidCredentialsError):
        return render_page("account_deletion.html", status=403, error="invalid_credentials")
    except RateLimitedError:
        return render_page("account_deletion.html", status=429, error="rate_limited")
    erase_account(user, erase_content="erase_content" in form)
    return render_page("account_deleted.html")


@blueprint.get("/links/<any(posts, books, clubs, events, users):resource>/<path:resource_path>")
@allow_anonymous
def get_link_page(resource: str, resource_path: str) -> Response:
    """Content is for signed-in users, so the page looks nothing up."""
    query = urlencode({key: value for key, value in request.args.items() if key != "locale"})
    app_url = urlunsplit(("derkenar", resource, quote(resource_path), query, ""))
    return render_page("link.html", resource=resource, app_url=app_url)
