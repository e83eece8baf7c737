/**
 * After a reload, the previous page's SQLite worker can hold the database files for a moment, and
 * expo-sqlite does not recover from a failed first open.
 */
export function waitForStorage(): Promise<void> {
  const worker = new globalThis.Worker('/storageProbe.js');
  return new Promise((resolve) => {
    worker.onmessage = () => {
      worker.terminate();
      resolve();
    };
  });
}
