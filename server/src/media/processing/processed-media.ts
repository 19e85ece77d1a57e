export interface ProcessedMedia {
  width: number;
  height: number;
  durationSec: number | null;
  /** The files written to the output directory. */
  fileNames: ('full' | 'thumbnail')[];
}
