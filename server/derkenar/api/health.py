from apiflask import APIBlueprint

from derkenar.api.authentication import allow_anonymous

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output({}, status_code=204)
@allow_anonymous
def check_liveness() -> str:
    return ""
