"""Development tooling for the server. Production never imports this package."""
