from uuid import UUID

from derkenar.access.lookup import get_row
from derkenar.models.shelf_import import ShelfImport
from derkenar.models.user import User


def get_own_shelf_import(viewer: User, import_id: UUID) -> ShelfImport:
    return get_row(ShelfImport, ShelfImport.id == import_id, ShelfImport.user_id == viewer.id)
