export interface DroppedFiles {
  files: File[];
  unreadableCount: number;
}

async function addEntry(entry: FileSystemEntry, result: DroppedFiles): Promise<void> {
  try {
    if (entry.isFile) {
      result.files.push(await new Promise((resolve, reject) => (entry as FileSystemFileEntry).file(resolve, reject)));
      return;
    }
    const reader = (entry as FileSystemDirectoryEntry).createReader();
    // Each call returns one batch, and an empty batch ends the directory.
    const readBatch = (): Promise<FileSystemEntry[]> =>
      new Promise((resolve, reject) => reader.readEntries(resolve, reject));
    for (let batch = await readBatch(); batch.length > 0; batch = await readBatch()) {
      await Promise.all(batch.map((child) => addEntry(child, result)));
    }
  } catch {
    result.unreadableCount += 1;
  }
}

/** Lists the dropped files and everything inside dropped directories. Call it synchronously in the `drop` event. */
export async function readDroppedFiles(dataTransfer: DataTransfer): Promise<DroppedFiles> {
  const result: DroppedFiles = { files: [], unreadableCount: 0 };
  const directoryReads: Promise<void>[] = [];
  for (const item of Array.from(dataTransfer.items)) {
    const entry = item.webkitGetAsEntry();
    const file = item.getAsFile();
    if (entry?.isDirectory) directoryReads.push(addEntry(entry, result));
    else if (file !== null) result.files.push(file);
  }
  await Promise.all(directoryReads);
  return result;
}
