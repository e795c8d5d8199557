"""Answers Janus's requests in memory. `e2e/video.spec.ts` runs against the real Janus."""

import json
import queue


class FakeJanus:
    def __init__(self):
        self.bodies = []
        self.connections = []
        self.error_codes = {}

    def connect(self, _url):
        self.connections.append(FakeConnection(self))
        return self.connections[-1]

    def get_requests(self, name):
        return [body for body in self.bodies if body["request"] == name]

    def count_open_connections(self):
        return sum(connection.is_open for connection in self.connections)

    def build_response(self, request):
        if request["janus"] != "message":
            return {"janus": "success", "data": {"id": 1}}
        self.bodies.append(request["body"])
        code = self.error_codes.get(request["body"]["request"])
        data = {"error_code": code, "error": "Refused"} if code else {"private_id": 1}
        return {"janus": "event", "plugindata": {"data": data}, "jsep": {"sdp": "answer"}}


class FakeConnection:
    def __init__(self, janus):
        self.janus = janus
        self.messages = queue.Queue()
        self.is_open = True

    def send(self, text):
        request = json.loads(text)
        response = self.janus.build_response(request)
        self.messages.put(json.dumps({**response, "transaction": request["transaction"]}))

    def recv(self):
        return self.messages.get()

    def abort(self):
        self.is_open = False
        self.messages.put("")

    shutdown = abort
