"""A process that reduces the extract on standard input to OPL text on standard output.

Arguments: the input format, the comma-separated tag keys of the nodes and of the ways to keep, and
the extract's path if it may be unsorted. Nodes are written first, then each way with the locations
of its nodes. No object passes through the interpreter. As a process of its own, the filter runs in
parallel with the parser and returns the memory of its location index when it ends.
"""

import os
import sys
from tempfile import NamedTemporaryFile

import osmium

OUTPUT_FORMAT = "opl,add_metadata=false,locations_on_ways=true"


def filter_extract(
    input_format: str, node_keys: str, way_keys: str, unsorted_path: str | None = None
) -> None:
    way_filter = osmium.filter.KeyFilter(*way_keys.split(","))
    way_filter.enable_for(osmium.osm.WAY)
    node_filter = osmium.filter.KeyFilter(*node_keys.split(","))
    node_filter.enable_for(osmium.osm.NODE)
    # 16 bytes for each node, which the kernel may page out. The file stays open without its name.
    with NamedTemporaryFile() as index_file:
        location_index = osmium.index.create_map(f"sparse_file_array,{index_file.name}")
    location_handler = osmium.NodeLocationsForWays(location_index)
    location_handler.ignore_errors()
    # A way needs the locations of its nodes, so an unsorted extract is read twice.
    passes = [("-", osmium.osm.NODE | osmium.osm.WAY)]
    if unsorted_path:
        passes = [(unsorted_path, osmium.osm.NODE), ("-", osmium.osm.WAY)]
    with osmium.SimpleWriter(osmium.io.File("-", OUTPUT_FORMAT)) as writer:
        for path, entities in passes:
            with osmium.io.Reader(osmium.io.File(path, input_format), entities) as reader:
                osmium.apply(reader, way_filter, location_handler, node_filter, writer)


if __name__ == "__main__":
    try:
        filter_extract(*sys.argv[1:])
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        # Closing a failed writer raises a second error, and destroying it aborts the process.
        print(error.__context__ or error, file=sys.stderr, flush=True)
        os._exit(1)
