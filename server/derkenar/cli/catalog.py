import gc
from collections import Counter
from collections.abc import Iterable
from pathlib import Path

import click
from flask.cli import AppGroup

from derkenar.database import commit_transaction, roll_back_transaction
from derkenar.services.imports.book_rows import CATALOG_SCHEMA
from derkenar.services.imports.catalog import BatchResult, import_catalog, parse_catalog
from derkenar.utils.tables.errors import TableError, TableErrorCode

FIELD_NAMES = ", ".join(CATALOG_SCHEMA.column_names)
# Above the object count of a batch, which reference counting frees without a collection.
GC_ALLOCATION_THRESHOLD = 100_000
ERROR_HINTS = {
    TableErrorCode.MISSING_COLUMN: "Name the column with --column FIELD=HEADER.",
    TableErrorCode.AMBIGUOUS_COLUMN: "Choose one with --column FIELD=HEADER.",
    TableErrorCode.AMBIGUOUS_SHEET: "Choose one with --sheet NAME.",
    TableErrorCode.TOO_LARGE: "Split the file.",
}

commands = AppGroup("catalog", help="Manage the book catalog.")


def parse_column_options(
    _context: click.Context, _parameter: click.Parameter, options: tuple[str, ...]
) -> dict[str, str]:
    column_name_by_field = {}
    for option in options:
        field, _, column_name = option.partition("=")
        if field not in CATALOG_SCHEMA.column_names or not column_name:
            raise click.BadParameter(f"{option!r} is not FIELD=HEADER. Fields: {FIELD_NAMES}.")
        column_name_by_field[field] = column_name
    return column_name_by_field


@commands.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--dry-run", is_flag=True, help="Report the result and save nothing.")
@click.option("--overwrite", is_flag=True, help="Replace stored values with non-empty cells.")
@click.option(
    "--column",
    "column_name_by_field",
    multiple=True,
    metavar="FIELD=HEADER",
    callback=parse_column_options,
    help=f"Read FIELD from the column named HEADER. Repeatable. Fields: {FIELD_NAMES}.",
)
@click.option("--sheet", "sheet_name", metavar="NAME", help="The worksheet of an XLSX file.")
def import_catalog_file(
    file: Path,
    dry_run: bool,
    overwrite: bool,
    column_name_by_field: dict[str, str],
    sheet_name: str | None,
) -> None:
    """Add the books in the CSV or XLSX FILE, and fill the empty fields of known ISBNs."""
    # Each batch triggers garbage collections, which would traverse the whole application.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    try:
        with file.open("rb") as stream:
            records = parse_catalog(stream, column_name_by_field, sheet_name)
            counts = run_batches(import_catalog(records, overwrite=overwrite), dry_run=dry_run)
    except TableError as error:
        raise click.ClickException(f"{error} {ERROR_HINTS.get(error.code, '')}".strip()) from error

    click.echo(
        f"{counts.total()} rows: {counts['added']} added, {counts['updated']} updated, "
        f"{counts['unchanged']} unchanged, {counts['rejected']} rejected."
    )
    if dry_run:
        click.echo("Dry run: nothing was saved.")
    if counts["rejected"] == counts.total():
        raise click.ClickException("The file has no usable row.")


def run_batches(results: Iterable[BatchResult], *, dry_run: bool) -> Counter[str]:
    """End each batch's transaction, printing rejections to stdout and progress to stderr."""
    counts: Counter[str] = Counter()
    for result in results:
        if dry_run:
            roll_back_transaction()
        else:
            commit_transaction()
        counts.update(
            added=result.added_count,
            updated=result.updated_count,
            unchanged=result.unchanged_count,
            rejected=len(result.rejected_rows),
        )
        for row in result.rejected_rows:
            click.echo(f"Line {row.line_number} rejected: {row.reason}")
        click.echo(f"{counts.total()} rows processed", err=True)
    return counts
