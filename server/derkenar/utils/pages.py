import math


def convert_page(page: int, source_page_count: int | None, target_page_count: int | None) -> int:
    """Return the first page of another edition that covers `page`, or `page` if a count is unknown.

    Rounding up means that a user who reaches the result has passed all of `page`.
    """
    if not source_page_count or not target_page_count:
        return page
    return min(math.ceil(page * target_page_count / source_page_count), target_page_count)
