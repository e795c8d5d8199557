from pathlib import Path

from derkenar.models.shelf_import import ShelfImport, ShelfImportState
from derkenar.models.user import User
from derkenar.services.imports.shelf_imports import confirm_import, create_file_import
from derkenar.services.imports.shelf_job import process_batch

from .lookups import get_user

EXPORT_PATH = Path(__file__).with_name("goodreads_library_export.csv")


def seed_imports() -> None:
    create_matched_import(get_user("elifokur"))

    importer = get_user("barisoz")
    shelf_import = create_matched_import(importer)
    confirm_import(importer, shelf_import.id, mappings=[])
    while shelf_import.state == ShelfImportState.APPLYING:
        process_batch(shelf_import)


def create_matched_import(user: User) -> ShelfImport:
    with EXPORT_PATH.open("rb") as stream:
        shelf_import = create_file_import(user, stream, EXPORT_PATH.name)
    while shelf_import.state == ShelfImportState.MATCHING:
        process_batch(shelf_import)
    return shelf_import
