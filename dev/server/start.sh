#!/bin/sh
# Runs the development launcher with the server's own Python. `--help` lists its options.
set -eu

root=$(cd "$(dirname "$0")/../.." && pwd)
python="$root/server/.venv/bin/python"

if [ ! -x "$python" ]; then
  echo "The server's packages are missing. Run \`poetry -C server install\` first," \
    "with no other virtual environment active." >&2
  exit 1
fi

# Six processes import the same packages, which takes three times as long without cached bytecode.
unset PYTHONDONTWRITEBYTECODE
export PYTHONPATH="$root/dev/server" PYTHONUNBUFFERED=1
exec "$python" -m runeline_dev.launcher "$@"
