import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Holds an upload on disk while it arrives and waits, so that memory does not grow with senders. */
export interface SpoolFile {
  writeChunks(chunks: AsyncIterable<Buffer>): Promise<void>;
  readBytes(): Promise<Buffer>;
  /** Deletes the file, and frees the Buffer that readBytes returned. */
  close(): Promise<void>;
}

export async function openSpoolFile(): Promise<SpoolFile> {
  const filePath = join(tmpdir(), `podrodze-upload-${randomUUID()}`);
  const fileHandle = await open(filePath, 'wx+', 0o600);
  // A file without a name ends with its handle, so even a killed process leaves no upload behind.
  await unlink(filePath);
  let memory = new ArrayBuffer(0);

  return {
    async writeChunks(chunks) {
      for await (const chunk of chunks) await fileHandle.appendFile(chunk);
    },
    async readBytes() {
      memory = new ArrayBuffer((await fileHandle.stat()).size);
      return (await fileHandle.read({ buffer: Buffer.from(memory), position: 0 })).buffer;
    },
    close() {
      // The garbage collector would let several large uploads accumulate first.
      memory.transfer(0);
      return fileHandle.close();
    },
  };
}
