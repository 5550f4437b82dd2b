"""Place search: GeoNames towns, and the districts, parks and streets of prepared regions."""
