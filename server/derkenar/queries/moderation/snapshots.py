"""Subqueries that embed a report's evidence in another query's row."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Select, null, select
from sqlalchemy.orm import aliased

from derkenar.access.viewer import IdColumn
from derkenar.models.report import Report, ReportGroup, Snapshot, SnapshotPhoto
from derkenar.queries.rows import build_json_array, build_json_object
from derkenar.queries.summaries import Fields, select_photo

IS_TARGET_SNAPSHOT = Snapshot.position == 0


def select_snapshots(report_id: IdColumn) -> Select[Any]:
    photos = (
        select(select_photo(SnapshotPhoto.media_key))
        .where(SnapshotPhoto.snapshot_id == Snapshot.id)
        .order_by(SnapshotPhoto.position)
    )
    author = build_json_object(
        id=Snapshot.author_id,
        handle=Snapshot.author_handle,
        display_name=Snapshot.author_name,
        avatar_key=null(),
    )
    snapshot = build_json_object(
        id=Snapshot.id,
        author=author,
        title=Snapshot.title,
        text=Snapshot.text,
        photos=build_json_array(photos),
        published_at=Snapshot.published_at,
    )
    return select(snapshot).where(Snapshot.report_id == report_id).correlate_except(Snapshot)


def select_target_snapshot(report_id: IdColumn) -> ScalarSelect[Any]:
    return select_snapshots(report_id).where(IS_TARGET_SNAPSHOT).scalar_subquery()


def select_latest_context(report_id: IdColumn) -> ScalarSelect[Any]:
    context = select_snapshots(report_id).where(~IS_TARGET_SNAPSHOT)
    return context.order_by(Snapshot.position.desc()).limit(1).scalar_subquery()


def select_context(report_id: IdColumn) -> ColumnElement[Any]:
    context = select_snapshots(report_id).where(~IS_TARGET_SNAPSHOT)
    return build_json_array(context.order_by(Snapshot.position))


def select_main_report_id(group: type[ReportGroup] = ReportGroup) -> ScalarSelect[UUID]:
    """The first report with the group's most severe reason represents the group."""
    return (
        select(Report.id)
        .where(Report.group_id == group.id, Report.reason == group.reason)
        .order_by(Report.created_at, Report.id)
        .limit(1)
        .correlate_except(Report)
        .scalar_subquery()
    )


def get_group_summary_fields(group: type[ReportGroup] = ReportGroup) -> Fields:
    return {
        "id": group.id,
        "target_type": group.target_type,
        "target_id": group.target_id,
        "reason": group.reason,
        "snapshot": select_target_snapshot(select_main_report_id(group)),
    }


def select_group_summary(group_id: IdColumn) -> ScalarSelect[Any]:
    group = aliased(ReportGroup)
    summary = build_json_object(**get_group_summary_fields(group))
    return select(summary).where(group.id == group_id).correlate_except(group).scalar_subquery()
