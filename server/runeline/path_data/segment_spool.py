"""Groups more segments by cell than fit in memory, through temporary files."""

from collections.abc import Iterator
from contextlib import ExitStack
from tempfile import TemporaryFile

import numpy as np

from runeline.path_data.segments import SEGMENT_DTYPE, SegmentArray, group_segments

# A prime, so that the cells of a column spread over all partitions.
PARTITION_COUNT = 127


class SegmentSpool(ExitStack):
    """The files have no names, so not even a killed import leaves them behind."""

    def __init__(self) -> None:
        super().__init__()
        self.files = [self.enter_context(TemporaryFile()) for _ in range(PARTITION_COUNT)]  # noqa: SIM115
        self.segment_count = 0

    def add_segments(self, segments: SegmentArray) -> None:
        partitions = (segments["cell"] % PARTITION_COUNT).astype(np.uint8)
        for partition, partition_segments in group_segments(segments, partitions).items():
            self.files[partition].write(partition_segments.data)
        self.segment_count += len(segments)

    def read_partitions(self) -> Iterator[dict[int, SegmentArray]]:
        """Yield the segments by cell of one partition at a time, and free its disk space."""
        for file in self.files:
            with file:
                file.seek(0)
                segments = np.frombuffer(file.read(), SEGMENT_DTYPE)
            if len(segments) > 0:
                yield group_segments(segments, segments["cell"])
