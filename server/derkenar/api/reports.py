"""The safety routes that every user may call. Moderators' routes are in moderation.py."""

from uuid import UUID

from apiflask import APIBlueprint

from derkenar.api.authentication import allow_anonymous, get_actor
from derkenar.queries.moderation import sanctions, terms
from derkenar.schemas.auth import HandleQuery
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.moderation import AppealRequest, SanctionSchema
from derkenar.schemas.reports import (
    CreateReportRequest,
    FlaggedTermListSchema,
    ReportableUserSchema,
    ReportSchema,
)
from derkenar.services.moderation import appeals, reports

blueprint = APIBlueprint("reports", __name__)


@blueprint.post("/reports")
@blueprint.input(CreateReportRequest, arg_name="body")
@blueprint.output(ReportSchema, status_code=201)
def create_report(body: CreateReportRequest) -> ReportSchema:
    return reports.create_report(get_actor(), body)


@blueprint.get("/reports/user-lookup")
@blueprint.input(HandleQuery, location="query", arg_name="query")
@blueprint.output(ReportableUserSchema)
def get_reportable_user(query: HandleQuery) -> ReportableUserSchema:
    return ReportableUserSchema.model_validate(reports.get_reportable_user(query.handle))


@blueprint.get("/flagged-terms")
@blueprint.output(FlaggedTermListSchema)
@allow_anonymous
def get_flagged_terms() -> FlaggedTermListSchema:
    # Public, because the sign-up form checks the name and the handle.
    return FlaggedTermListSchema(terms=terms.list_flagged_terms())


@blueprint.get("/me/sanctions")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[SanctionSchema])
def list_own_sanctions(query: PageQuery) -> Page[SanctionSchema]:
    return sanctions.list_own_sanctions(get_actor(), query)


@blueprint.put("/me/sanctions/<uuid:sanction_id>/appeal")
@blueprint.input(AppealRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def appeal_sanction(sanction_id: UUID, body: AppealRequest) -> str:
    appeals.appeal_sanction(get_actor(), sanction_id, body.text)
    return ""
