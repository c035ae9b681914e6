const LINK = /\b(?:https?:\/\/|geo:)\S+/gi;
// Mainland maps publish GCJ-02 or BD-09 figures, which lie hundreds of metres from the true spot.
const SHIFTED_MAP = /^https?:\/\/[^/]*\b(?:amap|gaode|baidu|qq)\.com\b|[;?&]crs=(?!wgs84)/i;
const NUMBER = String.raw`-?\d+(?:\.\d+)?`;

/** Where each kind of link keeps its position. A marked spot comes before the middle of a view. */
const POSITION_IN_LINK = [
  `!3d(${NUMBER})!4d(${NUMBER})(?!.*!3d)`,
  `[?&]mlat=(${NUMBER})&mlon=(${NUMBER})`,
  String.raw`[?&](?:q|query|daddr|destination|coordinate)=(?:loc:)?(-?\d+[.°][^&#(]+)`,
  String.raw`/(?:place|search)/(-?\d+[.°][^/?]+)`,
  `[?&]ll=(${NUMBER}),(${NUMBER})`,
  `^geo:(?!.*[?&]q=)(${NUMBER}),(${NUMBER})`,
  `/maps/@(${NUMBER}),(${NUMBER})`,
  String.raw`#map=[\d.]+/(${NUMBER})/(${NUMBER})`,
].map((pattern) => new RegExp(pattern, 'i'));

function decoded(link: string): string {
  try {
    return decodeURIComponent(link.replaceAll('+', ' '));
  } catch {
    // A link cut off inside an escape may have lost digits too.
    return '';
  }
}

function positionIn(link: string): string | undefined {
  const plain = decoded(link);
  const match = POSITION_IN_LINK.map((pattern) => pattern.exec(plain)).find(Boolean);
  return match?.slice(1).join(', ');
}

/** Takes the map links out of a message, and gives the positions written in them. */
export function splitLinks(message: string) {
  const text = message.replace(/\bgeo: ?([-\d.]+), ?/gi, 'geo:$1,');
  const links: string[] = text.match(LINK) ?? [];
  const trusted = links.filter((link) => !SHIFTED_MAP.test(link));
  return {
    rest: text.replace(LINK, ' link '),
    linked: trusted.flatMap((link) => positionIn(link) ?? []),
    hasLink: links.length > 0,
    hasShiftedLink: trusted.length < links.length,
  };
}
