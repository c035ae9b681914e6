export interface JpegLimits {
  longEdgePx: number;
  maxBytes: number;
}

export interface Jpeg {
  /** A temporary file. */
  uri: string;
  width: number;
  height: number;
}

export interface PhotoResizer {
  /** Writes an upright JPEG within the limits, with no metadata. It never enlarges. */
  fit(uri: string, limits: JpegLimits): Promise<Jpeg>;
  /** Frees a temporary file. */
  discard(uri: string): void;
}
