"""A PostgreSQL cluster that tests may stop. It listens on a Unix socket only."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import psutil

# PostgreSQL refuses to run as root.
CLUSTER_USER = "nobody" if os.geteuid() == 0 else None


def find_program_directory():
    """Debian keeps the server's programs off PATH."""
    initdb = shutil.which("initdb") or max(Path("/usr/lib/postgresql").glob("*/bin/initdb"))
    return Path(initdb).resolve().parent


class Cluster:
    def __init__(self, directory):
        self.directory = directory
        self.url = f"postgresql+psycopg2://runeline@/postgres?host={directory}"
        self.is_running = False

    def run_program(self, name, *arguments):
        command = [find_program_directory() / name, "--pgdata=data", *arguments]
        subprocess.run(command, cwd=self.directory, user=CLUSTER_USER, check=True)

    def start(self):
        options = f"-c listen_addresses='' -c unix_socket_directories={self.directory} -c fsync=off"
        self.run_program("pg_ctl", "start", "--silent", "--log=postgres.log", "-o", options)
        self.is_running = True

    def stop(self):
        self.run_program("pg_ctl", "stop", "--silent", "--mode=fast")
        self.is_running = False

    @contextmanager
    def suspend(self):
        """Keep every socket open, but answer nothing."""
        pid_text = Path(self.directory, "data/postmaster.pid").read_text().splitlines()[0]
        postmaster = psutil.Process(int(pid_text))
        postmaster.suspend()
        # A suspended postmaster neither starts nor reaps a child, so this list stays complete.
        processes = [postmaster, *postmaster.children()]
        try:
            for process in processes:
                process.suspend()
            yield
        finally:
            for process in reversed(processes):
                process.resume()


@contextmanager
def run_cluster():
    # CLUSTER_USER cannot enter a private TMPDIR, and a socket's path must be short.
    with TemporaryDirectory(dir="/tmp") as directory:
        if CLUSTER_USER:
            shutil.chown(directory, CLUSTER_USER)
        cluster = Cluster(directory)
        cluster.run_program(
            "initdb", "--username=runeline", "--auth=trust", "--encoding=UTF8", "--no-sync"
        )
        cluster.start()
        try:
            yield cluster
        finally:
            if cluster.is_running:
                cluster.stop()
