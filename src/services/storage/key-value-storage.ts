/** A write replaces the whole value or, when it rejects, leaves the stored one. */
export type KeyValueStorage = {
  /** Resolves null for a missing key, and for some kinds of corruption too. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};
