from apiflask import APIBlueprint
from sqlalchemy import select

from derkenar.api.authentication import allow_anonymous
from derkenar.extensions import db

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output({}, status_code=204)
@allow_anonymous
def check_liveness() -> str:
    return ""


@blueprint.get("/health/ready")
@blueprint.output({}, status_code=204)
@blueprint.doc(hide=True)
@allow_anonymous
def check_readiness() -> str:
    """Answers 503 without PostgreSQL. Redis is not checked, since requests work without it."""
    db.session.execute(select(1))
    return ""
