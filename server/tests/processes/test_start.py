import subprocess
import sys

import pytest

from tests.api_process import SERVER_DIRECTORY, build_environment


@pytest.mark.parametrize(
    "arguments",
    [["gunicorn", "--check-config"], ["celery", "--app", "runeline.workers.download", "worker"]],
    ids=["api", "worker"],
)
def test_process_refuses_to_start_with_invalid_setting(settings, arguments):
    process = subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=build_environment(settings) | {"SECRET_KEY": "short"},
        capture_output=True,
        text=True,
        timeout=60,
    )

    assert process.returncode != 0
    assert process.stderr.startswith("Invalid settings:\nSECRET_KEY:")
