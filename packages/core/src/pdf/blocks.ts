import type { AttachmentType } from '../redress/attachment.ts';

/** What a document says, from the top. Every string is drawn as text, and none is markup. */
export type Block =
  | { type: 'title' | 'heading' | 'paragraph' | 'note' | 'signature'; text: string }
  /** Labelled values. An empty value becomes a line to write on. */
  | { type: 'table'; rows: [label: string, value: string][] }
  | { type: 'item'; marker: string; text: string }
  | { type: 'new-page' }
  /** A picture or a PDF on pages of its own. `failure` is printed where it is gone or cannot be opened. */
  | { type: 'file'; caption: string; failure: string; mime: AttachmentType; bytes: Uint8Array | undefined };

export interface Paper {
  title: string;
  blocks: Block[];
}

export interface MadePdf {
  bytes: Uint8Array<ArrayBuffer>;
  /** The characters that the font lacks. Each is printed as a box. */
  unprintable: string[];
  /** The captions of the files that could not be put in. */
  leftOut: string[];
}
