"""A process that reduces the extract on standard input to OPL text on standard output.

The output holds the nodes and ways that the import looks at, with the location of every node of a
way. No object passes through the interpreter. As a process of its own, the filter runs in parallel
with the parser and returns the memory of its location index when it ends.
"""

import sys

import osmium

from runeline.path_data.access import NODE_ACCESS_KEYS

# The keys leisure and place are for the place index.
WAY_KEYS = ("highway", "leisure")
NODE_KEYS = (*NODE_ACCESS_KEYS, "place")
OUTPUT_FORMAT = "opl,add_metadata=false,locations_on_ways=true"


def filter_extract(input_format: str) -> None:
    way_filter = osmium.filter.KeyFilter(*WAY_KEYS)
    way_filter.enable_for(osmium.osm.WAY)
    node_filter = osmium.filter.KeyFilter(*NODE_KEYS)
    node_filter.enable_for(osmium.osm.NODE)
    # An unnamed temporary file with 16 bytes for each node, which the kernel may page out.
    location_index = osmium.index.create_map("sparse_file_array")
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
        filter_extract(sys.argv[1])
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        sys.exit(str(error))
