"""Finds a table's header row and maps its columns to field names."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, replace
from itertools import islice

from derkenar.utils.folding import split_words
from derkenar.utils.tables.errors import TableError, TableErrorCode
from derkenar.utils.tables.sources import MAX_COLUMN_COUNT, SourceRow

HEADER_SEARCH_ROW_COUNT = 30
MAX_COLUMN_NAME_LENGTH = 100


@dataclass(frozen=True)
class TableSchema:
    """The column names accepted for each field. Each required group needs one of its fields."""

    column_names: Mapping[str, Sequence[str]]
    required_field_groups: Sequence[Sequence[str]]


@dataclass(frozen=True)
class Header:
    line_number: int
    column_names: list[str]
    indexes_by_field: dict[str, list[int]]


def normalize_label(label: str) -> str:
    """Return the form under which "Kitap Adı", "KİTAP ADI" and "kitap_adi" are equal."""
    return "".join(split_words(label))


def override_columns(schema: TableSchema, column_name_by_field: Mapping[str, str]) -> TableSchema:
    """Return a schema that requires each given column and reads it as the given field only."""
    overridden_labels = set(map(normalize_label, column_name_by_field.values()))
    column_names = {
        field: [name for name in names if normalize_label(name) not in overridden_labels]
        for field, names in schema.column_names.items()
    }
    column_names.update({field: [name] for field, name in column_name_by_field.items()})
    required_groups = [*schema.required_field_groups, *([field] for field in column_name_by_field)]
    return replace(schema, column_names=column_names, required_field_groups=required_groups)


def find_header(rows: Iterable[SourceRow], schema: TableSchema) -> Header:
    """Return the first of the leading rows that names the most fields."""
    field_by_label = {
        normalize_label(name): field
        for field, names in schema.column_names.items()
        for name in names
    }
    leading_rows = islice(rows, HEADER_SEARCH_ROW_COUNT)
    candidates = [build_header(row, field_by_label) for row in leading_rows]
    return max(candidates, key=score_header, default=Header(1, [], {}))


def score_header(header: Header) -> int:
    return len(header.indexes_by_field)


def list_missing_fields(header: Header, schema: TableSchema) -> list[str]:
    missing_fields = [
        " or ".join(fields)
        for fields in schema.required_field_groups
        if header.indexes_by_field.keys().isdisjoint(fields)
    ]
    return list(dict.fromkeys(missing_fields))


def validate_header(header: Header, schema: TableSchema) -> None:
    if missing_fields := list_missing_fields(header, schema):
        raise TableError(
            TableErrorCode.MISSING_COLUMN,
            f"No column for {', '.join(missing_fields)}. "
            f"Columns on line {header.line_number}: {quote_names(header.column_names)}.",
        )
    for field, indexes in header.indexes_by_field.items():
        if len(indexes) > 1:
            names = quote_names(header.column_names[index] for index in indexes)
            raise TableError(
                TableErrorCode.AMBIGUOUS_COLUMN, f"More than one column for {field}: {names}."
            )


def build_header(row: SourceRow, field_by_label: Mapping[str, str]) -> Header:
    names = [cell.strip()[:MAX_COLUMN_NAME_LENGTH] for cell in row.cells[:MAX_COLUMN_COUNT]]
    indexes_by_field: dict[str, list[int]] = {}
    for index, name in enumerate(names):
        if field := field_by_label.get(normalize_label(name)):
            indexes_by_field.setdefault(field, []).append(index)
    return Header(row.line_number, names, indexes_by_field)


def quote_names(names: Iterable[str]) -> str:
    return ", ".join(repr(name) for name in names if name) or "none"
