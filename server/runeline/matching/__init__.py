"""The shape-matching algorithm: arrays in, routes out. See docs/search.md."""
