from collections.abc import Mapping

from derkenar.models.book import Book


def copy_values(values: Mapping[str, object], book: Book, *, overwrite: bool) -> bool:
    """Copy non-empty `values` into `book`'s empty fields, or into all with `overwrite`.

    Returns whether `book` changed.
    """
    has_changed = False
    for name, value in values.items():
        stored_value = getattr(book, name)
        if value and value != stored_value and (overwrite or not stored_value):
            setattr(book, name, value)
            has_changed = True
    return has_changed
