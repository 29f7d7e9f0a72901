export type BackupExclusion = {
  /** Keeps the existing directory at `uri`, and all files in it, out of the system's cloud backup. */
  excludeDirectory: (uri: string) => Promise<void>;
};
