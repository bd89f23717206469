import type { FileStorage } from "../../src/services/fileStorage";

function openCache(): Promise<Cache> {
  return caches.open("tolka-files");
}

async function findFile(path: string): Promise<Response | undefined> {
  return (await openCache()).match(`/${path}`);
}

/** Keeps files in the Cache API, with their paths as URLs. */
export const browserFileStorage: FileStorage = {
  async readText(path) {
    return (await findFile(path))?.text() ?? null;
  },
  async getUri(path) {
    const file = await findFile(path);
    return file ? URL.createObjectURL(await file.blob()) : null;
  },
  async writeFile(path, content) {
    await (await openCache()).put(`/${path}`, new Response(content));
  },
  async deleteFile(path) {
    await (await openCache()).delete(`/${path}`);
  },
  async deleteDirectory(path) {
    const cache = await openCache();
    const prefix = path ? `/${path}/` : "/";
    const requests = (await cache.keys()).filter((request) => new URL(request.url).pathname.startsWith(prefix));
    await Promise.all(requests.map((request) => cache.delete(request)));
  },
  deleteTemporaryFile(uri) {
    URL.revokeObjectURL(uri);
  },
  async appendToForm(form, fieldName, file) {
    const response = await fetch(file.uri);
    form.append(fieldName, await response.blob(), file.name);
  },
};
