"""Creates and deletes the PostgreSQL database and the Redis keys of a local stack."""

import os
from collections.abc import Iterator
from contextlib import closing, contextmanager

import click
import psycopg2
import redis
from psycopg2 import extensions, sql


def get_database_name() -> str:
    return str(extensions.parse_dsn(os.environ["DATABASE_URL"])["dbname"])


@contextmanager
def open_maintenance_cursor() -> Iterator[extensions.cursor]:
    try:
        with closing(psycopg2.connect(os.environ["DATABASE_URL"], dbname="postgres")) as connection:
            connection.autocommit = True
            yield connection.cursor()
    except psycopg2.Error as error:
        reason = str(error).splitlines()[0]
        raise click.ClickException(
            f"PostgreSQL must run at DATABASE_URL with a role that may create databases: {reason}"
        ) from error


def connect_to_redis() -> redis.Redis:
    client = redis.Redis.from_url(os.environ["REDIS_URL"])
    try:
        client.ping()
    except redis.RedisError as error:
        raise click.ClickException(f"Redis must run at REDIS_URL: {error}") from error
    return client


@click.group()
def cli() -> None:
    """Manage the storage that DATABASE_URL, REDIS_URL and REDIS_KEY_PREFIX name."""


@cli.command("create")
def create_storage() -> None:
    """Check that both servers answer, and create the database if it is absent."""
    connect_to_redis()
    database_name = get_database_name()
    with open_maintenance_cursor() as cursor:
        cursor.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name])
        if cursor.fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            cursor.execute(statement.format(sql.Identifier(database_name)))


@cli.command("delete")
def delete_storage() -> None:
    """Drop the database and delete the queued tasks and rate counters."""
    with open_maintenance_cursor() as cursor:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        cursor.execute(statement.format(sql.Identifier(get_database_name())))
    client = connect_to_redis()
    for key in client.scan_iter(f"{os.environ['REDIS_KEY_PREFIX']}:*", count=1000):
        client.delete(key)


if __name__ == "__main__":
    cli()
