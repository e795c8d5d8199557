from derkenar.extensions import socketio
from derkenar.sockets.chat import register_chat_events
from derkenar.sockets.connection import handle_connect, handle_disconnect
from derkenar.sockets.dispatch import refuse_connection
from derkenar.sockets.video import register_video_events


def register_socket_handlers() -> None:
    socketio.on_event("connect", handle_connect)
    socketio.on_event("disconnect", handle_disconnect)
    socketio.on_error_default(refuse_connection)
    register_chat_events()
    register_video_events()
