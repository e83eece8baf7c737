// A worker, because only a worker can test the exclusive lock on a file. It posts one message once
// no file of the origin is locked, or after TIMEOUT_MS.
const TIMEOUT_MS = 15_000;
const RETRY_INTERVAL_MS = 100;

async function lockAndReleaseFiles(directory) {
  for await (const entry of directory.values()) {
    if (entry.kind === 'directory') await lockAndReleaseFiles(entry);
    else (await entry.createSyncAccessHandle()).close();
  }
}

async function probeStorage() {
  try {
    await lockAndReleaseFiles(await navigator.storage.getDirectory());
    postMessage('unlocked');
  } catch {
    if (performance.now() < TIMEOUT_MS) setTimeout(probeStorage, RETRY_INTERVAL_MS);
    else postMessage('timeout');
  }
}

void probeStorage();
