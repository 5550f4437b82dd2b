"""The preset outlines and the rules for custom drawings."""
