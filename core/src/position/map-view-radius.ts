// Web Mercator's metres per pixel at zoom level 0, at the equator.
const METRES_PER_PIXEL = 156_543;
const HALF_SCREEN_WIDTH_PX = 200;

/** Matches `/maps/@lat,lng,15z` (Google) and `/#map=15/` (OpenStreetMap), which mark no spot. */
const VIEW_ZOOM_LEVEL = /(?:\/maps\/@[-\d.]+,[-\d.]+,|\/#map=)(\d+)(?:\.\d+)?[z/]/;
/** Google's satellite view gives the height of the view in metres instead: `/maps/@lat,lng,900m`. */
const VIEW_HEIGHT_METRES = /\/maps\/@[-\d.]+,[-\d.]+,(\d+)m/;

/** Returns the radius in metres of the map view that `text` links to, or 0 if it has no such link. */
export function getMapViewRadius(text: string): number {
  const zoomLevel = VIEW_ZOOM_LEVEL.exec(text)?.[1];
  if (zoomLevel)
    return Math.ceil((HALF_SCREEN_WIDTH_PX * METRES_PER_PIXEL) / 2 ** Number(zoomLevel));
  return Math.ceil(Number(VIEW_HEIGHT_METRES.exec(text)?.[1] ?? 0) / 2);
}
