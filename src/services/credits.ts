/** The sources of the app's data, each with the page that states its terms. */
export const CREDITS = {
  mapbox: { name: 'Mapbox', url: 'https://www.mapbox.com/about/maps/' },
  openStreetMap: { name: 'OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  geoNames: { name: 'GeoNames', url: 'https://www.geonames.org/' },
} as const;
