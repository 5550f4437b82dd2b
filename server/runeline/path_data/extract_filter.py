"""A process that reduces the extract on standard input to OPL text on standard output.

Arguments: the input format, then the comma-separated tag keys of the nodes and of the ways to keep.
Each way is written with the locations of its nodes. No object passes through the interpreter. As a
process of its own, the filter runs in parallel with the parser and returns the memory of its
location index when it ends.
"""

import os
import sys
from tempfile import NamedTemporaryFile

import osmium

OUTPUT_FORMAT = "opl,add_metadata=false,locations_on_ways=true"


def filter_extract(input_format: str, node_keys: list[str], way_keys: list[str]) -> None:
    way_filter = osmium.filter.KeyFilter(*way_keys)
    way_filter.enable_for(osmium.osm.WAY)
    node_filter = osmium.filter.KeyFilter(*node_keys)
    node_filter.enable_for(osmium.osm.NODE)
    # 16 bytes for each node, which the kernel may page out. The file stays open without its name.
    with NamedTemporaryFile() as index_file:
        location_index = osmium.index.create_map(f"sparse_file_array,{index_file.name}")
    location_handler = osmium.NodeLocationsForWays(location_index)
    location_handler.ignore_errors()
    entities = osmium.osm.NODE | osmium.osm.WAY
    with (
        osmium.io.Reader(osmium.io.File("-", input_format), entities) as reader,
        osmium.SimpleWriter(osmium.io.File("-", OUTPUT_FORMAT)) as writer,
    ):
        osmium.apply(reader, way_filter, location_handler, node_filter, writer)


if __name__ == "__main__":
    try:
        filter_extract(sys.argv[1], sys.argv[2].split(","), sys.argv[3].split(","))
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        # Closing a failed writer raises a second error, and destroying it aborts the process.
        print(error.__context__ or error, file=sys.stderr, flush=True)
        os._exit(1)
