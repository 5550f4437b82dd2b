"""Accounts: sign-in by email code, sessions and account deletion."""
