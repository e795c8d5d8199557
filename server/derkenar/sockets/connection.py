from flask import session
from flask_socketio import join_room

from derkenar.database import commit_transaction
from derkenar.integrations.realtime import get_session_room
from derkenar.services.realtime import add_connection, remove_connection
from derkenar.services.sessions import authenticate_session, parse_session_id
from derkenar.sockets.dispatch import get_socket_id, run_in_transaction


def handle_connect(auth: object = None) -> None:
    """An error reaches `refuse_connection`, which sends it to the client."""
    token = auth.get("token") if isinstance(auth, dict) else None
    session_id = parse_session_id(str(token))
    user = authenticate_session(session_id, is_write=True)
    add_connection(user, session_id, get_socket_id())
    commit_transaction()
    session["session_id"] = session_id
    join_room(get_session_room(session_id))


def handle_disconnect(_reason: str) -> None:
    run_in_transaction(lambda: remove_connection(get_socket_id()))
