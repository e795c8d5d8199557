from derkenar.queries.chat.channels import get_channel_name
from tests.support.clients import connect_socket, create_client


class ChatClient:
    """One device of `user` in the chat of a club or conversation."""

    def __init__(self, user, club_or_conversation, socket=None):
        self.user = user
        self.channel_id = club_or_conversation.chat_channel_id
        self.channel = get_channel_name(self.channel_id)
        self.socket = socket or connect_socket(user)
        self.http = create_client(user)

    def call(self, event, **payload):
        acknowledgement = self.socket.call(event, {"channel": self.channel, **payload})
        assert "error" not in acknowledgement, acknowledgement
        return acknowledgement["data"]

    def get_error_code(self, event, **payload):
        return self.socket.call(event, {"channel": self.channel, **payload})["error"]["code"]

    def join_channel(self):
        return self.call("channel:join")

    def send_message(self, text="Merhaba", **fields):
        return self.call("message:send", text=text, **fields)

    def get_message(self, message):
        return self.call("message:get", messageId=message["id"])

    def delete_message(self, message):
        self.call("message:delete", messageId=message["id"])

    def set_reaction(self, message, kind):
        self.call("message:react", messageId=message["id"], kind=kind)

    def pin_message(self, message, is_pinned=True):
        self.call("message:pin", messageId=message["id"], isPinned=is_pinned)

    def mute_channel(self):
        return self.http.put(f"/channels/{self.channel_id}/mute")

    def list_history_texts(self, **query):
        return [message["text"] for message in self.call("message:history", **query)["items"]]

    def list_received_texts(self):
        return [message["text"] for message in self.socket.get_payloads("message:new")]

    def get_unread_counts(self):
        statuses = self.http.get("/channels/unread-counts").json["channels"]
        return {status["channel"]: status["unreadCount"] for status in statuses}
