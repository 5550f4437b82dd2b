"""Search jobs: HTTP views, job rows, their execution in workers, and live updates."""
