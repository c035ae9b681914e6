export const TUS_VERSION = '1.0.0';
export const CHUNK_CONTENT_TYPE = 'application/offset+octet-stream';

/** The response header that confirms that an upload's photo is stamped and stored. */
export const STORAGE_KEY_HEADER = 'Tidecall-Storage-Key';
