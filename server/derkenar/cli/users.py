import click
from flask.cli import AppGroup

from derkenar.database import commit_transaction
from derkenar.errors.common import NotFoundError
from derkenar.services.users import promote_to_moderator

commands = AppGroup("users", help="Manage user accounts.")


@commands.command("promote")
@click.argument("handle")
def promote_user(handle: str) -> None:
    """Give the user with HANDLE the moderator role."""
    try:
        promote_to_moderator(handle.removeprefix("@"))
    except NotFoundError as error:
        raise click.ClickException(f"No user has the handle {handle!r}") from error
    commit_transaction()
    click.echo(f"{handle} is now a moderator.")
