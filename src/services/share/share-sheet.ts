/** Both calls resolve the same way when the user cancels, so callers claim no success. */
export type ShareSheet = {
  shareFile: (file: { uri: string; type: 'pdf' | 'zip'; title: string }) => Promise<void>;
  shareText: (text: string) => Promise<void>;
};
