export type DocumentPicker = {
  /** Resolves the URI of a copy of the chosen file in the cache, or null when the user cancels. */
  pickFile: () => Promise<string | null>;
};
