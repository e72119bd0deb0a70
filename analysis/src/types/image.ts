/** A line of text and its box, in pixels. */
export interface ImageLine {
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
}

/** What OCR and the barcode reader found in one image. It is stored, so that each image is read once. */
export interface ImageText {
  width: number;
  height: number;
  lines: ImageLine[];
  /** The contents of its QR codes. */
  codes: string[];
}
