"""Stores a report with a copy of its target, in the target's open group."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import case, func
from sqlalchemy.dialects.postgresql import insert

from derkenar.access.media import lock_media_keys
from derkenar.database import insert_row
from derkenar.extensions import db
from derkenar.models.base import Base
from derkenar.models.book import Book
from derkenar.models.report import (
    GROUP_KEY,
    IS_OPEN_SQL,
    Report,
    ReportGroup,
    ReportReason,
    Snapshot,
    SnapshotPhoto,
    TargetType,
)
from derkenar.models.user import User
from derkenar.queries.moderation.terms import find_flagged_terms

PRIORITIES = {
    ReportReason.HARASSMENT: 0,
    ReportReason.BULLYING: 0,
    ReportReason.RACISM: 0,
    ReportReason.HOMOPHOBIA: 0,
    ReportReason.MISOGYNY: 0,
    ReportReason.FLAGGED_TERM: 1,
    ReportReason.OTHER: 1,
    ReportReason.SPAM: 2,
}


@dataclass(frozen=True)
class ContentCopy:
    author_id: UUID
    text: str
    published_at: datetime
    title: str | None = None
    photo_keys: Sequence[str | None] = ()


@dataclass(frozen=True)
class Evidence:
    target_type: TargetType
    target_id: UUID
    content: ContentCopy
    context: Sequence[ContentCopy] = ()


def find_book_title(book_id: UUID | None) -> str | None:
    return db.session.get_one(Book, book_id).title if book_id else None


def join_changed_texts(row: Base, values: Mapping[str, object], field_names: Sequence[str]) -> str:
    """Join the `values` of `field_names` that differ from `row`, before they are written to it."""
    changed_names = [
        name for name in field_names if name in values and values[name] != getattr(row, name)
    ]
    return "\n".join(str(values[name]) for name in changed_names)


def report_flagged_terms(text: str, collect_evidence: Callable[[], Evidence]) -> None:
    """Queue the content for review when `text` contains a flagged term. It stays published."""
    if terms := find_flagged_terms(text):
        store_report(None, collect_evidence(), ReportReason.FLAGGED_TERM, ", ".join(terms))


def store_report(
    reporter_id: UUID | None, evidence: Evidence, reason: ReportReason, note: str | None
) -> Report:
    report = insert_row(
        Report(
            group_id=upsert_open_group(evidence, reason),
            reporter_id=reporter_id,
            target_type=evidence.target_type,
            target_id=evidence.target_id,
            reason=reason,
            note=note,
        )
    )
    for position, content in enumerate([evidence.content, *evidence.context]):
        store_snapshot(report, position, content)
    return report


def upsert_open_group(evidence: Evidence, reason: ReportReason) -> UUID:
    priority = PRIORITIES[reason]
    highest_priority_values = {
        "reason": case((ReportGroup.priority > priority, reason.value), else_=ReportGroup.reason),
        "priority": func.least(ReportGroup.priority, priority),
    }
    statement = (
        insert(ReportGroup)
        .values(
            target_type=evidence.target_type,
            target_id=evidence.target_id,
            author_id=evidence.content.author_id,
            reason=reason,
            priority=priority,
        )
        .on_conflict_do_update(
            index_elements=GROUP_KEY, index_where=IS_OPEN_SQL, set_=highest_priority_values
        )
    )
    return db.session.scalars(statement.returning(ReportGroup.id)).one()


def store_snapshot(report: Report, position: int, content: ContentCopy) -> None:
    author = db.session.get_one(User, content.author_id)
    snapshot = insert_row(
        Snapshot(
            report_id=report.id,
            position=position,
            author_id=author.id,
            author_handle=author.handle,
            author_name=author.display_name,
            title=content.title,
            text=content.text,
            published_at=content.published_at,
        )
    )
    # A concurrent deletion of the content also deletes its photos.
    stored_keys = lock_media_keys([key for key in content.photo_keys if key])
    for index, key in enumerate(key for key in content.photo_keys if key in stored_keys):
        insert_row(SnapshotPhoto(snapshot_id=snapshot.id, position=index, media_key=key))
