"""HTTP and socket clients.

Each call runs in an empty `contextvars.Context`. Flask would otherwise reuse the test's
application context, and the request would share the test's database session.
"""

from concurrent.futures import ThreadPoolExecutor
from contextvars import Context

from flask.globals import app_ctx
from flask.testing import FlaskClient
from flask_socketio.test_client import SocketIOTestClient

from derkenar.database import commit_transaction
from derkenar.extensions import socketio
from derkenar.services.sessions import create_session


class HttpClient(FlaskClient):
    def open(self, *args, **kwargs):
        return Context().run(super().open, *args, **kwargs)

    def get_all_items(self, path, **query):
        """Follow `nextCursor` to the end of the list."""
        page = self.get(path, query_string=query).json
        items = page["items"]
        while page["nextCursor"]:
            page = self.get(path, query_string={**query, "cursor": page["nextCursor"]}).json
            items += page["items"]
        return items


class SocketClient(SocketIOTestClient):
    def call(self, event, payload):
        """Emit `event` and return its acknowledgement."""
        return Context().run(self.emit, event, payload, callback=True)

    def get_payloads(self, event):
        """Return the payloads of `event` received since the last call."""
        return [packet["args"][0] for packet in self.get_received() if packet["name"] == event]


def create_token(user):
    token = create_session(user)
    commit_transaction()
    return token


def create_client(user=None, *, token=None):
    """Return a client signed in as `user` or with `token`; with neither it is anonymous."""
    client = HttpClient(app_ctx.app, app_ctx.app.response_class)
    if user or token:
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token or create_token(user)}"
    return client


def connect_socket(user=None, *, token=None):
    auth = {"token": token or create_token(user)}
    return Context().run(SocketClient, app_ctx.app, socketio, auth=auth)


def run_concurrently(calls):
    """Run each function in its own thread and return the results in order."""
    with ThreadPoolExecutor(max_workers=len(calls)) as executor:
        futures = [executor.submit(call) for call in calls]
    return [future.result() for future in futures]


def get_error(response):
    return response.status_code, response.json["code"]


def list_get_paths(**ids):
    """Return the path of every GET route whose parameters are among `ids`."""
    urls = app_ctx.app.url_map.bind("localhost")
    return [
        urls.build(rule.endpoint, {name: ids[name] for name in rule.arguments})
        for rule in app_ctx.app.url_map.iter_rules()
        if "GET" in rule.methods and rule.arguments <= ids.keys()
    ]
