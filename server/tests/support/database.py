import os
from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import contextmanager

from sqlalchemy import NullPool, create_engine, event, func, make_url, select, text

from derkenar.database import commit_transaction
from derkenar.extensions import db
from derkenar.models.base import Base

POLL_INTERVAL_SECONDS = 0.01
IS_BLOCKING_A_TRANSACTION = text(
    "SELECT true FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@contextmanager
def create_temporary_database(name):
    """Yield the URL of a new database on the PostgreSQL server that DATABASE_URL names."""
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres"))
    maintenance_url = server_url.set(drivername="postgresql+psycopg2", database="postgres")
    engine = create_engine(maintenance_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
    try:
        yield server_url.set(database=name).render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def delete_all_rows():
    # Foreign keys are checked when a statement ends, so one statement needs no table order.
    deletions = ", ".join(f"_{name} AS (DELETE FROM {name})" for name in Base.metadata.tables)
    with db.engine.begin() as connection:
        connection.execute(text(f"WITH {deletions} SELECT 1"))


def count_rows(model, *conditions):
    return db.session.scalar(select(func.count()).select_from(model).where(*conditions))


def reload_row(row):
    db.session.refresh(row)
    return row


@contextmanager
def record_statements():
    """Yield a list that receives each SQL statement executed inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)


def commit_while_blocking(call):
    """Commit the test's transaction once `call` waits for one of its locks or has returned."""
    with ThreadPoolExecutor(max_workers=1) as executor:
        future = executor.submit(call)
        while not future.done() and not db.session.scalar(IS_BLOCKING_A_TRANSACTION):
            wait([future], timeout=POLL_INTERVAL_SECONDS)
        commit_transaction()
    return future.result()
