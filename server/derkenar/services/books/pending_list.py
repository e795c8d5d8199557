"""GIN collects new entries in a pending list. One long list merges faster than many short ones."""

from sqlalchemy import text

from derkenar.extensions import db


def enlarge_pending_list() -> None:
    """Applies to this transaction. Searches are slower until `flush_pending_list` runs."""
    db.session.execute(
        text("SET LOCAL gin_pending_list_limit = '8MB'; SET LOCAL work_mem = '64MB'")
    )


def flush_pending_list() -> None:
    db.session.execute(text("SELECT gin_clean_pending_list('ix_search_documents_lexemes_default')"))
