from uuid import UUID

from apiflask import APIBlueprint

from derkenar.api.authentication import get_actor
from derkenar.queries.moderation import audit, queue
from derkenar.queries.moderation import sanctions as sanction_queries
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.moderation import (
    AuditEntrySchema,
    DecisionResultSchema,
    FlaggedTermQuery,
    FlaggedTermRequest,
    ModerationQueueCountsSchema,
    ReportDecisionRequest,
    ReportEvidenceSchema,
    ReportGroupQuery,
    ReportGroupSchema,
    SanctionSchema,
)
from derkenar.services.moderation import appeals, decisions, sanctions, terms

blueprint = APIBlueprint("moderation", __name__)


@blueprint.get("/moderation/queue-counts")
@blueprint.output(ModerationQueueCountsSchema)
def count_moderation_queue() -> ModerationQueueCountsSchema:
    return queue.count_queue_items(get_actor())


@blueprint.get("/moderation/report-groups")
@blueprint.input(ReportGroupQuery, location="query", arg_name="query")
@blueprint.output(Page[ReportGroupSchema])
def list_report_groups(query: ReportGroupQuery) -> Page[ReportGroupSchema]:
    return queue.list_open_groups(get_actor(), query)


@blueprint.get("/moderation/report-groups/<uuid:group_id>")
@blueprint.output(ReportGroupSchema)
def get_report_group(group_id: UUID) -> ReportGroupSchema:
    return queue.get_group(get_actor(), group_id)


@blueprint.get("/moderation/report-groups/<uuid:group_id>/reports")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[ReportEvidenceSchema])
def list_group_reports(group_id: UUID, query: PageQuery) -> Page[ReportEvidenceSchema]:
    return queue.list_group_reports(get_actor(), group_id, query)


@blueprint.put("/moderation/report-groups/<uuid:group_id>/decision")
@blueprint.input(ReportDecisionRequest, arg_name="body")
@blueprint.output(DecisionResultSchema)
def decide_report_group(group_id: UUID, body: ReportDecisionRequest) -> DecisionResultSchema:
    return decisions.decide_group(get_actor(), group_id, body)


@blueprint.get("/moderation/users/<uuid:user_id>/sanctions")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[SanctionSchema])
def list_user_sanctions(user_id: UUID, query: PageQuery) -> Page[SanctionSchema]:
    return sanction_queries.list_user_sanctions(get_actor(), user_id, query)


@blueprint.get("/moderation/appeals")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[SanctionSchema])
def list_appeals(query: PageQuery) -> Page[SanctionSchema]:
    return sanction_queries.list_open_appeals(get_actor(), query)


@blueprint.put("/moderation/sanctions/<uuid:sanction_id>/reversal")
@blueprint.output({}, status_code=204)
def reverse_sanction(sanction_id: UUID) -> str:
    sanctions.reverse_sanction(get_actor(), sanction_id)
    return ""


@blueprint.put("/moderation/sanctions/<uuid:sanction_id>/appeal-rejection")
@blueprint.output({}, status_code=204)
def reject_appeal(sanction_id: UUID) -> str:
    appeals.reject_appeal(get_actor(), sanction_id)
    return ""


@blueprint.get("/moderation/audit-entries")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[AuditEntrySchema])
def list_audit_entries(query: PageQuery) -> Page[AuditEntrySchema]:
    return audit.list_audit_entries(get_actor(), query)


@blueprint.post("/moderation/terms")
@blueprint.input(FlaggedTermRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def add_flagged_term(body: FlaggedTermRequest) -> str:
    terms.add_term(get_actor(), body.term)
    return ""


@blueprint.delete("/moderation/terms")
@blueprint.input(FlaggedTermQuery, location="query", arg_name="query")
@blueprint.output({}, status_code=204)
def delete_flagged_term(query: FlaggedTermQuery) -> str:
    terms.delete_term(get_actor(), query.term)
    return ""
