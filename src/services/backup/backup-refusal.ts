export type RefusalCause = 'foreign' | 'damaged' | 'repacked' | 'newerVersion' | 'tooLarge';

/** The chosen file cannot be loaded, for a cause that the user is told. */
export class BackupRefusalError extends Error {
  constructor(
    readonly refusalCause: RefusalCause,
    message: string
  ) {
    super(message);
  }
}
