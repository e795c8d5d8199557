from apiflask import APIBlueprint

from derkenar.api.authentication import allow_anonymous, get_client_address, get_session_id
from derkenar.models.user import User
from derkenar.queries.handles import is_handle_available
from derkenar.schemas.auth import (
    CurrentUserSchema,
    HandleAvailabilitySchema,
    HandleQuery,
    SessionSchema,
    SignInRequest,
    SignUpRequest,
)
from derkenar.services import auth, sessions

blueprint = APIBlueprint("auth", __name__)


@blueprint.post("/auth/signup")
@blueprint.input(SignUpRequest, arg_name="body")
@blueprint.output(SessionSchema, status_code=201)
@allow_anonymous
def sign_up(body: SignUpRequest) -> SessionSchema:
    return start_session(auth.sign_up(body, get_client_address()))


@blueprint.post("/auth/login")
@blueprint.input(SignInRequest, arg_name="body")
@blueprint.output(SessionSchema)
@allow_anonymous
def sign_in(body: SignInRequest) -> SessionSchema:
    return start_session(auth.sign_in(body, get_client_address()))


@blueprint.post("/auth/logout")
@blueprint.output({}, status_code=204)
def sign_out() -> str:
    sessions.revoke_session(get_session_id())
    return ""


@blueprint.get("/auth/handle-availability")
@blueprint.input(HandleQuery, location="query", arg_name="query")
@blueprint.output(HandleAvailabilitySchema)
@allow_anonymous
def get_handle_availability(query: HandleQuery) -> HandleAvailabilitySchema:
    return HandleAvailabilitySchema(is_available=is_handle_available(query.handle))


def start_session(user: User) -> SessionSchema:
    token = sessions.create_session(user)
    return SessionSchema(token=token, user=CurrentUserSchema.model_validate(user))
