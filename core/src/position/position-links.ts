import { METRES_IN_A_DEGREE } from './distance';

/** The coordinates in a link, still as text. */
export interface LinkedPosition {
  text: string;
  /** The link's stated uncertainty, or the radius of the view that it shows. Otherwise 0. */
  radiusM: number;
}

// Any scheme, or none: chats drop "https://", and map apps have schemes of their own.
const LINK = /\b(?:[a-z]+:\/\/|geo:|(?:[a-z\d-]+\.){1,5}[a-z]{2,}(?=[/?]\S))\S+/gi;
// Mainland maps publish GCJ-02 or BD-09 figures, which lie hundreds of metres from the true spot.
const SHIFTED_MAP =
  /^(?:https?:\/\/)?[^/]*\b(?:amap|gaode|baidu|qq)\.com\b|^\w*(?:amap|baidu|bdapp|qqmap)\w*:|[;?&]crs=(?!wgs84)/i;
const ROUTE = /\/(?:dir|directions)\b|[?&]saddr=/i;
const NUMBER = String.raw`-?\d+(?:\.\d+)?`;
const PAIR = `(${NUMBER}), ?(${NUMBER})`;
// geo:0,0 is a placeholder for a search by name.
const GEO_PAIR = `geo:(?![0.]+,[0.]+(?:$|[?;]))${PAIR}`;

const compilePatterns = (patterns: string[]) => patterns.map((pattern) => new RegExp(pattern, 'i'));

/** A route's other coordinates are its start, its stops and its view. */
const DESTINATION_PATTERNS = compilePatterns([
  String.raw`[?&](?:daddr|destination)=(?:loc:)?(-?\d+[.°][^&#(]+)`,
  `/dir/(?:[^/]*/)+${PAIR}/?(?:$|[@?]|data=)`,
  `[?&]ll=${PAIR}&navigate=yes`,
  `[?&]route=[^&#]*;${PAIR}(?:$|[&#])`,
]);

const MARKER_PATTERNS = compilePatterns([
  `!3d(${NUMBER})!4d(${NUMBER})(?!.*!3d)`,
  `[?&]mlat=(${NUMBER})&mlon=(${NUMBER})`,
  String.raw`[?&](?:q|query|coordinate|pin)=(?:loc:)?(-?\d+[.°][^&#(]+)`,
  String.raw`/(?:place|search)/(-?\d+[.°][^/?]+)`,
  // Apple Maps drops a pin at `ll` when `q` labels it.
  String.raw`maps\.apple\.com(?=.*[?&]q=).*[?&]ll=${PAIR}`,
  `^(?!.*[?&]z(?:oom)?=).*[?&]lat=(${NUMBER})&(?:lon|lng)=(${NUMBER})`,
  // With a zoom and no label, a geo: link is a view.
  `^(?:(?=.*[?&]q=)|(?!.*[?&]z=))${GEO_PAIR}`,
]);

const VIEW_CENTRE_PATTERNS = compilePatterns([
  `/@${PAIR}`,
  `^${GEO_PAIR}`,
  String.raw`#(?:map=)?[\d.]+/(${NUMBER})/(${NUMBER})`,
  `[?&](?:ll|center|cp)=(${NUMBER})[,~] ?(${NUMBER})`,
  `[?&]lat=(${NUMBER})&(?:lon|lng)=(${NUMBER})`,
]);

const VIEW_SPAN_DEGREES = new RegExp(`[?&]spa?n=${PAIR}`);
/** Google's satellite view gives its height in metres: `/@lat,lng,900m`. */
const VIEW_HEIGHT_METRES = /\/@[-\d.]+,[-\d.]+,(\d+)m/;
const VIEW_ZOOM_LEVEL = /(?:\/@[-\d.]+,[-\d.]+,(?=[\d.]+z)|#(?:map=)?|[?&](?:z|zoom|lvl)=)(\d+)/;
// Web Mercator's metres per pixel at zoom level 0, at the equator.
const METRES_PER_PIXEL = 156_543;
const HALF_SCREEN_WIDTH_PX = 200;
// Assumed for a view that states no size: a district, about 8 km in radius.
const DEFAULT_ZOOM_LEVEL = 12;

function getViewRadiusM(link: string): number {
  const spans = VIEW_SPAN_DEGREES.exec(link)?.slice(1).map(Number);
  if (spans) return (Math.max(...spans) * METRES_IN_A_DEGREE) / 2;
  const heightM = VIEW_HEIGHT_METRES.exec(link)?.[1];
  if (heightM) return Number(heightM) / 2;
  const zoomLevel = Number(VIEW_ZOOM_LEVEL.exec(link)?.[1] ?? DEFAULT_ZOOM_LEVEL);
  return (HALF_SCREEN_WIDTH_PX * METRES_PER_PIXEL) / 2 ** zoomLevel;
}

function decodeLink(link: string): string {
  try {
    return decodeURIComponent(link.replaceAll('+', ' '));
  } catch {
    // A link cut off inside an escape may have lost digits too.
    return '';
  }
}

function findCoordinates(link: string, patterns: RegExp[]): string | undefined {
  const match = patterns.map((pattern) => pattern.exec(link)).find(Boolean);
  return match?.slice(1).join(', ');
}

function readLink(link: string): LinkedPosition | undefined {
  const destination = findCoordinates(link, DESTINATION_PATTERNS);
  if (destination) return { text: destination, radiusM: 0 };
  if (ROUTE.test(link)) return undefined;

  const marker = findCoordinates(link, MARKER_PATTERNS);
  const uncertaintyM = Number(/;u=(\d+(?:\.\d+)?)/i.exec(link)?.[1] ?? 0);
  if (marker) return { text: marker, radiusM: uncertaintyM };

  const centre = findCoordinates(link, VIEW_CENTRE_PATTERNS);
  return centre ? { text: centre, radiusM: getViewRadiusM(link) } : undefined;
}

/** Takes the map links out of a message, and gives the positions written in them. */
export function splitLinks(message: string) {
  const text = message.replace(/\bgeo: ?([-\d.]+), ?/gi, 'geo:$1,');
  const links: string[] = text.match(LINK) ?? [];
  return {
    rest: text.replace(LINK, ' link '),
    linked: links.flatMap((link) => readLink(decodeLink(link)) ?? []),
    hasLink: links.length > 0,
    hasRouteLink: links.some((link) => ROUTE.test(link)),
    hasShiftedLink: links.some((link) => SHIFTED_MAP.test(link)),
  };
}
