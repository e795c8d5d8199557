"""A new table that refers to users fails here until deletion and export handle it."""

import pytest

from derkenar.models.base import list_referencing_columns
from derkenar.models.user import User
from derkenar.queries.account_export import EXPORT_SECTIONS, OWN_PHOTOS
from derkenar.services.account import references

USER_REFERENCES = sorted(
    (column.table.name, column.name) for column in list_referencing_columns(User)
)

UNEXPORTED_TABLES = {
    "account_codes": "Holds credentials.",
    "audit_entries": "Records decisions about other users.",
    "outgoing_mails": "A delivery queue whose rows can hold codes.",
    "report_groups": "Could identify a reporter to the reported user.",
    "snapshots": "Could identify a reporter to the reported user.",
    "shelf_entry_versions": "Only orders offline writes.",
    "socket_connections": "Only routes live events.",
}


@pytest.mark.parametrize(("table_name", "column_name"), USER_REFERENCES)
def test_user_reference_has_exactly_one_deletion_rule(table_name, column_name):
    columns = [
        *references.DELETED_REFERENCES,
        *references.COUNTED_REFERENCES,
        *references.CLEARED_REFERENCES,
        *references.RETAINED_REFERENCES,
    ]

    names = [(column.class_.__tablename__, column.key) for column in columns]

    assert names.count((table_name, column_name)) == 1


@pytest.mark.parametrize("table_name", sorted(dict(USER_REFERENCES).keys() - UNEXPORTED_TABLES))
def test_table_that_refers_to_users_is_exported(table_name):
    statements = [*EXPORT_SECTIONS.values(), OWN_PHOTOS]

    exported_names = {
        table.name for statement in statements for table in statement.columns_clause_froms
    }

    assert table_name in exported_names
