const CACHE_NAME = 'derkenar-preview-photos';

export type PhotoStore = Awaited<ReturnType<typeof openPhotoStore>>;

/** Keeps photos in Cache Storage across reloads, and in memory for synchronous reads. */
export const openPhotoStore = async () => {
  const cache = await caches.open(CACHE_NAME);
  const entries = new Map<string, {blob: Blob; objectUrl: string}>();
  const addEntry = (fileName: string, blob: Blob) =>
    entries.set(fileName, {blob, objectUrl: URL.createObjectURL(blob)});

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) {
      addEntry(new URL(request.url).pathname.slice(1), await response.blob());
    }
  }

  return {
    getEntry: (fileName: string) => entries.get(fileName),
    async saveEntry(fileName: string, blob: Blob) {
      await cache.put(`/${fileName}`, new Response(blob));
      addEntry(fileName, blob);
    },
    async deleteEntry(fileName: string) {
      await cache.delete(`/${fileName}`);
      entries.delete(fileName);
    },
  };
};
