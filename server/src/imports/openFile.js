import { open } from 'node:fs/promises';

/** A file's byte stream. Unlike `createReadStream`, a bad path rejects. */
export async function openFile(path) {
  const file = await open(path);
  if ((await file.stat()).isDirectory()) {
    await file.close();
    throw new Error(`${path} is a folder. Name one file.`);
  }
  return file.createReadStream();
}
