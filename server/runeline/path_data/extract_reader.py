"""Streams an OpenStreetMap extract as blocks of OPL lines, with a progress bar."""

import os
import subprocess
import sys
from collections.abc import Generator
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from subprocess import PIPE
from typing import IO, cast

import osmium
from tqdm import tqdm

from runeline.path_data import extract_filter
from runeline.path_data.access import NODE_ACCESS_KEYS
from runeline.path_data.errors import RegionImportError

EXTRACT_SUFFIXES = (".osm.pbf", ".pbf", ".osm", ".osm.gz", ".osm.bz2")
# The keys place and leisure are for the place index.
NODE_KEYS = (*NODE_ACCESS_KEYS, "place")
WAY_KEYS = ("highway", "leisure")
BLOCK_SIZE_BYTES = 1024 * 1024
PROGRESS_INTERVAL_S = 0.2


def get_extract_suffix(path: Path) -> str:
    for suffix in EXTRACT_SUFFIXES:
        if path.name.lower().endswith(suffix):
            return suffix
    raise RegionImportError(f"{path.name} must end in one of {', '.join(EXTRACT_SUFFIXES)}")


def get_extract_format(path: Path) -> str:
    return get_extract_suffix(path).removeprefix(".")


def build_read_error(path: Path, cause: str) -> RegionImportError:
    return RegionImportError(f"{path.name} is corrupt or truncated: {' '.join(cause.split())}")


def read_header_option(path: Path, key: str) -> str:
    """Return the option's value, or an empty string if the extract's header lacks it."""
    # libosmium would take a relative path that starts with "http:" for a URL.
    file = osmium.io.File(path.resolve(), get_extract_format(path))
    try:
        with osmium.io.Reader(file, osmium.osm.NOTHING) as reader:
            return reader.header().get(key)
    except (RuntimeError, ValueError) as error:
        raise build_read_error(path, str(error)) from None


def read_data_date(path: Path) -> datetime | None:
    timestamp = read_header_option(path, "osmosis_replication_timestamp")
    return datetime.fromisoformat(timestamp) if timestamp else None


def show_progress(process: subprocess.Popen[bytes], extract: IO[bytes]) -> None:
    """Follow the file offset of extract, which process shares, until process ends."""
    size = os.fstat(extract.fileno()).st_size
    with tqdm(desc="Reading", total=size, unit="B", unit_scale=True, disable=None) as progress:
        while process.returncode is None:
            with suppress(subprocess.TimeoutExpired):
                process.wait(PROGRESS_INTERVAL_S)
            progress.update(extract.tell() - progress.n)


def read_opl_blocks(path: Path) -> Generator[str]:
    """Yield the output of extract_filter in blocks of whole lines."""
    arguments = [get_extract_format(path), ",".join(NODE_KEYS), ",".join(WAY_KEYS)]
    if read_header_option(path, "sorting") != "Type_then_ID":
        arguments.append(str(path.resolve()))
    command = [sys.executable, "-m", extract_filter.__name__, *arguments]
    with (
        path.open("rb", buffering=0) as extract,
        ThreadPoolExecutor(1) as executor,
        subprocess.Popen(command, stdin=extract, stdout=PIPE, stderr=PIPE) as process,
    ):
        executor.submit(show_progress, process, extract)
        stdout, stderr = cast(IO[bytes], process.stdout), cast(IO[bytes], process.stderr)
        try:
            while block := stdout.read(BLOCK_SIZE_BYTES) + stdout.readline():
                yield block.decode(errors="replace")
            cause = stderr.read().decode(errors="replace")
            exit_status = process.wait()
        finally:
            process.kill()
    if exit_status < 0:
        raise RegionImportError(f"The reader of {path.name} was ended by signal {-exit_status}")
    if exit_status > 0:
        raise build_read_error(path, cause)
