from pathlib import Path

from derkenar.services.imports.catalog import import_catalog, parse_catalog


def seed_books() -> None:
    with Path(__file__).with_name("books.csv").open("rb") as stream:
        for result in import_catalog(parse_catalog(stream), overwrite=False):
            if result.rejected_rows:
                raise ValueError(f"books.csv has rejected rows: {result.rejected_rows}")
