// The native modules give no error code for a full disk, so the message is all there is. In order:
// Android's errno, SQLite, and Foundation's NSFileWriteOutOfSpaceError.
const DISK_FULL_PATTERN =
  /ENOSPC|No space left on device|SQLITE_FULL|disk is full|Code=640|out of space|enough space/i;

/** Can miss a localised iOS message, so callers need a general failure message too. */
export function isDiskFullError(error: unknown): boolean {
  return error instanceof Error && DISK_FULL_PATTERN.test(error.message);
}
