export type FileErrorCode =
  /** Over `MAX_FILE_MEGABYTES`. */
  | 'tooLarge'
  | 'notUtf8'
  /** Holds nothing but whitespace. */
  | 'empty'
  /** Not a Kazunote backup. */
  | 'notBackup'
  /** A backup whose JSON is cut off or malformed. */
  | 'truncated'
  /** A backup from a newer release. */
  | 'newerVersion'
  /** A backup with an invalid note, template or setting. */
  | 'damaged'
  /** The device's own data is not loaded, so a backup or a merge would be incomplete. */
  | 'notLoaded';

/** A refused import, backup or restore. It changed nothing. */
export class FileError extends Error {
  readonly code: FileErrorCode;

  constructor(code: FileErrorCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'FileError';
    this.code = code;
  }
}
