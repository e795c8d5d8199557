"""Real server processes on loopback, and clients that reach them over the network."""

import json
import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager, suppress
from pathlib import Path

import requests
from pydantic import SecretStr

SERVER_DIRECTORY = Path(__file__).parents[2]
STARTUP_TIMEOUT_SECONDS = 120
REQUEST_TIMEOUT_SECONDS = 30


def build_environment(settings):
    """Return the environment in which a child process reads the same `settings`."""

    def encode_value(value):
        if isinstance(value, SecretStr):
            return value.get_secret_value()
        return value if isinstance(value, str) else json.dumps(value)

    variables = {name.upper(): encode_value(value) for name, value in settings if value is not None}
    return os.environ | variables


@contextmanager
def run_process(command, settings, **popen_options):
    """Run `command` in a process group of its own, which is killed when the block ends."""
    process = subprocess.Popen(
        command,
        cwd=SERVER_DIRECTORY,
        env=build_environment(settings),
        start_new_session=True,
        **popen_options,
    )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


class ApiServer:
    def __init__(self, process, port):
        self.process = process
        self.address = f"127.0.0.1:{port}"

    def send_request(self, method, path, token=None, timeout=REQUEST_TIMEOUT_SECONDS, **options):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        with requests.Session() as session:
            # Loopback traffic must not go to a proxy that the environment names.
            session.trust_env = False
            session.headers.update(headers)
            url = f"http://{self.address}{path}"
            return session.request(method, url, timeout=timeout, **options)


@contextmanager
def run_api_server(settings, worker_count=1, stderr=None, command_prefix=()):
    """Run gunicorn with the production configuration, and yield once it answers."""
    # gunicorn inherits the listening socket, so no other process can take its port first.
    listener = socket.create_server(("127.0.0.1", 0))
    command = [
        *command_prefix,
        *(sys.executable, "-m", "gunicorn"),
        *("--config", "python:derkenar.gunicorn_config"),
        *("--bind", f"fd://{listener.fileno()}"),
        *("--workers", str(worker_count)),
    ]
    with (
        listener,
        run_process(command, settings, pass_fds=[listener.fileno()], stderr=stderr) as process,
    ):
        server = ApiServer(process, listener.getsockname()[1])
        listener.close()
        server.send_request("GET", "/health", timeout=STARTUP_TIMEOUT_SECONDS).raise_for_status()
        yield server
