"""Starts and stops everything behind `npm run dev`."""
