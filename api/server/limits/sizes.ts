const KB = 1024;

// Holds 1,000 of the longest emoji even when JSON escapes every code unit.
export const MAX_JSON_BYTES = 128 * KB;
export const MAX_PHOTO_BYTES = 8 * KB * KB;
/** A photo with its multipart wrapping. */
export const MAX_UPLOAD_BYTES = MAX_PHOTO_BYTES + 16 * KB;
// A "50 megapixel" sensor gives up to 8,192 × 6,144.
export const MAX_PHOTO_PIXELS = 8192 * 6144;
