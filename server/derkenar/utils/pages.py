def convert_page(page: int, source_page_count: int | None, target_page_count: int | None) -> int:
    """Return the page at the same position in another edition, or `page` if a count is unknown."""
    if not source_page_count or not target_page_count:
        return page
    return min(round(page * target_page_count / source_page_count), target_page_count)
