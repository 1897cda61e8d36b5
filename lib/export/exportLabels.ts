/** The translated text of an export. Each is a single line. */
export type ExportLabels = {
  total: string;
  disclaimer: string;
  /** Names the file when the title has no usable character. */
  untitled: string;
};
