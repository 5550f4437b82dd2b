"""The download worker's part of a job."""

from collections.abc import Callable

from runeline.broker import wake_worker
from runeline.path_data.download import download_area
from runeline.path_data.errors import DownloadError
from runeline.search.job_store import Claim, finish_job, move_to_search_queue
from runeline.search.schemas import Reason
from runeline.search.submission import compute_online_radius_m


def run_download(claim: Claim, check_cancelled: Callable[[], None]) -> None:
    start = claim.request.start
    try:
        download_area(start.lat, start.lon, compute_online_radius_m(claim.request), check_cancelled)
    except DownloadError as error:
        is_over_budget = error.reason == "budget_exhausted"
        reason: Reason = "download_budget_exhausted" if is_over_budget else "download_failed"
        finish_job(claim, "failed", reason)
        return
    move_to_search_queue(claim)
    wake_worker("search")
