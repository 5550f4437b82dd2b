"""The tile stand-in: vector tiles in the Mapbox Streets v8 schema, made from local data."""
