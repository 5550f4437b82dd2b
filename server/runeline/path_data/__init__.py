"""Prepared and online path data. See docs/path-data.md."""
