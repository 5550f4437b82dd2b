"""Runs the launcher, or says which package it lacks."""

try:
    from runeline_dev.launcher.main import main
except ModuleNotFoundError as error:
    raise SystemExit(
        f"The server's package {error.name} is missing. Run `poetry -C server install` first."
    ) from None

main()
