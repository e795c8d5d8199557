from tests.factories.users import create_user
from tests.support.clients import create_client


def test_promote_gives_the_moderator_role(app):
    user = create_user(handle="elifokur")

    app.test_cli_runner().invoke(args=["users", "promote", "elifokur"])

    assert create_client(user).get("/me").json["role"] == "moderator"


def test_promote_names_an_unknown_handle(app):
    result = app.test_cli_runner().invoke(args=["users", "promote", "nobody"])

    assert (result.exit_code, result.output) == (1, "Error: No user has the handle 'nobody'\n")
