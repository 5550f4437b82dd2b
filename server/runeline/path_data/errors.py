"""The failures that callers of this package handle."""

from typing import Literal

DownloadFailure = Literal["unavailable", "invalid_reply", "reply_too_large", "budget_exhausted"]


class RegionImportError(Exception):
    """The input files cannot be imported. The message is a single line for the operator."""


class DownloadError(Exception):
    """Overpass gave no usable data. The message holds no coordinates, so it may be logged."""

    def __init__(self, reason: DownloadFailure, message: str) -> None:
        super().__init__(message)
        self.reason = reason


class OverpassBusyError(DownloadError):
    """Overpass answered 429 or 504, so the same request may succeed after a pause."""

    def __init__(self, message: str, retry_after_s: int) -> None:
        super().__init__("unavailable", message)
        self.retry_after_s = retry_after_s
