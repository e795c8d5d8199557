from pydantic.alias_generators import to_snake
from sqlalchemy import select

from derkenar.database import commit_transaction
from derkenar.extensions import db
from derkenar.models.moderation import Sanction
from derkenar.models.report import Report, ReportGroup
from derkenar.schemas.moderation import ReportDecisionRequest
from derkenar.schemas.reports import CreateReportRequest
from derkenar.services.moderation.decisions import decide_group
from derkenar.services.moderation.reports import create_report
from tests.factories.users import create_moderator, create_user
from tests.support.clients import create_client


def build_report_body(target, **fields):
    identity = {"targetType": to_snake(type(target).__name__), "targetId": str(target.id)}
    return identity | {"reason": "harassment"} | fields


def send_report(reporter, target, **fields):
    """Send POST /reports and return the response."""
    return create_client(reporter).post("/reports", json=build_report_body(target, **fields))


def create_report_group(target, reporter=None, **fields):
    """Report `target` and return the group that the report joins."""
    request = CreateReportRequest(**build_report_body(target, **fields))
    report = create_report(reporter or create_user(), request)
    commit_transaction()
    return db.session.scalar(select(ReportGroup).join(Report).where(Report.id == report.id))


def create_sanction(target, decision="remove", reporter=None):
    group = create_report_group(target, reporter)
    request = ReportDecisionRequest(decision=decision, remove_content=False)
    result = decide_group(create_moderator(), group.id, request)
    commit_transaction()
    return db.session.get_one(Sanction, result.sanction_ids[0])
