"""Starts child processes, and stops them with everything that they started."""

import subprocess
from collections.abc import Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from typing import Self

import psutil

STOP_TIMEOUT_S = 4


class ProcessGroup:
    """The children share the parent's POSIX process group, so a signal to it reaches them all."""

    def __init__(self) -> None:
        self.processes: dict[str, psutil.Popen] = {}

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self.stop_all()

    def start(
        self, name: str, command: Sequence[str], directory: Path, environment: Mapping[str, str]
    ) -> None:
        self.processes[name] = psutil.Popen(
            command, cwd=directory, env=environment, stdin=subprocess.DEVNULL
        )

    def check_running(self) -> None:
        for name, process in self.processes.items():
            if (exit_code := process.poll()) is not None:
                raise SystemExit(f"The {name} exited with code {exit_code}. Its output is above.")

    def stop_all(self) -> None:
        """Send SIGTERM to the children, then SIGKILL to whatever is left of their descendants."""
        descendants: list[psutil.Process] = []
        for process in self.processes.values():
            with suppress(psutil.NoSuchProcess):
                descendants += [process, *process.children(recursive=True)]
                process.terminate()
        psutil.wait_procs(self.processes.values(), STOP_TIMEOUT_S)
        for descendant in descendants:
            with suppress(psutil.NoSuchProcess):
                descendant.kill()
