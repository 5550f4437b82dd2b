"""The Celery entry points. Each module is one kind of worker and consumes only its own queue."""

import os

# A worker uses one core. NumPy reads this on import, and would otherwise start a thread per core.
os.environ.setdefault("OPENBLAS_NUM_THREADS", "1")
