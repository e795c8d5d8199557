from apiflask import APIBlueprint

from derkenar.api.authentication import get_actor
from derkenar.schemas.auth import CurrentUserSchema, UpdateCurrentUserRequest
from derkenar.services import users

blueprint = APIBlueprint("current_user", __name__)


@blueprint.get("/me")
@blueprint.output(CurrentUserSchema)
def get_current_user() -> CurrentUserSchema:
    return CurrentUserSchema.model_validate(get_actor())


@blueprint.patch("/me")
@blueprint.input(UpdateCurrentUserRequest, arg_name="body")
@blueprint.output(CurrentUserSchema)
def update_current_user(body: UpdateCurrentUserRequest) -> CurrentUserSchema:
    users.update_user(get_actor(), body)
    return CurrentUserSchema.model_validate(get_actor())


@blueprint.put("/me/rules-acceptance")
@blueprint.output(CurrentUserSchema)
def accept_rules() -> CurrentUserSchema:
    users.accept_rules(get_actor())
    return CurrentUserSchema.model_validate(get_actor())
