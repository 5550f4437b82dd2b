"""The search worker's part of a job. Importing this module loads Numba."""

import math
from collections.abc import Callable
from functools import partial

from runeline.matching.search import SearchQuery, find_routes
from runeline.motifs.outlines import get_outline
from runeline.path_data.networks import load_network
from runeline.search.job_store import Claim
from runeline.search.results import store_result
from runeline.search.submission import compute_online_radius_m


def run_search(claim: Claim, check_cancelled: Callable[[], None]) -> None:
    request = claim.request
    lat, lon = request.start.lat, request.start.lon
    query = SearchQuery(
        lat=lat,
        lon=lon,
        motif_id=request.motif_id,
        outline=get_outline(request.motif_id, request.custom_points),
        target_km=request.target_km,
        max_radius_m=compute_online_radius_m(request) if claim.source == "online" else math.inf,
    )
    load_within_radius = partial(load_network, claim.source, lat, lon, mode=request.mode)
    store_result(claim, find_routes(query, load_within_radius, check_cancelled))
