"""The example routes that ship with the server."""
