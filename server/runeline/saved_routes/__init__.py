"""The private route collection of an account, and GPX export."""
