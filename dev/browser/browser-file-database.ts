const DATABASE_NAME = 'tideover-preview';
const STORE_NAME = 'files';

type FileRecord = { uri: string; bytes: Uint8Array };

export type FileDatabase = {
  readAll: () => Promise<FileRecord[]>;
  /** Writes and deletes in one transaction. Transactions commit in the order of the calls. */
  update: (records: FileRecord[], deletedUris: string[]) => Promise<void>;
};

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.addEventListener('success', () => resolve(request.result));
    request.addEventListener('error', () => reject(request.error));
  });
}

export async function openFileDatabase(): Promise<FileDatabase> {
  const request = indexedDB.open(DATABASE_NAME);
  request.addEventListener('upgradeneeded', () => {
    request.result.createObjectStore(STORE_NAME, { keyPath: 'uri' });
  });
  const database = await waitForRequest(request);

  return {
    readAll: () =>
      waitForRequest<FileRecord[]>(
        database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll()
      ),
    update: (records, deletedUris) =>
      new Promise((resolve, reject) => {
        const transaction = database.transaction(STORE_NAME, 'readwrite');
        const store = transaction.objectStore(STORE_NAME);
        for (const record of records) store.put(record);
        for (const uri of deletedUris) store.delete(uri);
        transaction.addEventListener('complete', () => resolve());
        transaction.addEventListener('abort', () => reject(transaction.error));
        transaction.commit();
      }),
  };
}
