"""The Runeline server."""
