"""PostgreSQL and Redis servers that belong to the test run, so that tests can stop them."""

import os
import shutil
import signal
import subprocess
from contextlib import contextmanager
from pathlib import Path

from tests.faults.support.waiting import wait_for_port
from tests.support.mail import find_free_port


class PostgresServer:
    def __init__(self, data_directory):
        self.data_directory = data_directory
        self.port = find_free_port()
        self.url = f"postgresql://derkenar@127.0.0.1:{self.port}/postgres"
        # PostgreSQL refuses to run as root.
        self.system_user = "postgres" if os.geteuid() == 0 else None
        if self.system_user:
            shutil.chown(data_directory, self.system_user)
        self.run_program("initdb", "--username=derkenar", "-EUTF8", "--no-locale", "--no-sync")

    def run_program(self, name, *arguments):
        bin_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        command = [Path(bin_directory, name), "--pgdata", self.data_directory, *arguments]
        subprocess.run(command, user=self.system_user, cwd=self.data_directory, check=True)

    def start(self):
        options = f"-h 127.0.0.1 -p {self.port} -c unix_socket_directories=''"
        self.run_program("pg_ctl", "start", "--silent", "--log=server.log", "--options", options)

    def stop(self, mode="immediate"):
        """`immediate` is a crash: the next start recovers from the write-ahead log."""
        self.run_program("pg_ctl", "stop", "--silent", "--mode", mode)


class RedisServer:
    def __init__(self, data_directory):
        self.data_directory = data_directory
        self.port = find_free_port()
        self.url = f"redis://127.0.0.1:{self.port}/0"

    def start(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(command, cwd=self.data_directory, stdout=subprocess.DEVNULL)
        wait_for_port(self.port)

    def stop(self):
        """Kill the process. Nothing is persisted, so it restarts empty."""
        self.process.kill()
        self.process.wait()


@contextmanager
def stop_temporarily(server, **stop_options):
    server.stop(**stop_options)
    try:
        yield
    finally:
        server.start()


@contextmanager
def suspend_process(process):
    """The kernel still accepts connections for a suspended server, which then never answers."""
    process.send_signal(signal.SIGSTOP)
    try:
        yield
    finally:
        process.send_signal(signal.SIGCONT)
