export interface SharedFile {
  /** With its extension. Any text will do: it is made safe for every file system. */
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface PaperDocument {
  /** The PDF's file name, without its extension. */
  name: string;
  html: string;
}
