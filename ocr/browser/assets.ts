import manifest from '../generated/manifest.json';

export type Assets = Record<Exclude<keyof typeof manifest, 'worker'>, Blob>;

/** Each packed script hands over its text by setting this on its own element. */
type PartScript = HTMLScriptElement & { packed?: string };

/** Scripts load from file://, where a phone keeps this page, and `fetch` does not. */
function loadPart(url: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const script: PartScript = document.createElement('script');
    script.src = url;
    script.onload = script.onerror = () => {
      script.remove();
      if (script.packed) resolve(script.packed);
      else reject(new Error(`Could not load ${url}`));
      delete script.packed;
    };
    document.head.append(script);
  });
}

export async function loadWorkerCode(folderUrl: string): Promise<Blob> {
  const parts = await Promise.all(manifest.worker.map((part) => loadPart(`${folderUrl}/${part}`)));
  return new Blob(parts, { type: 'text/javascript' });
}

/** Loads every packed file. They come in parts so that none holds up the screen. */
export async function loadAssets(
  folderUrl: string,
  unpack: (parts: string[]) => Promise<Blob>,
  onProgress: (fraction: number) => void,
): Promise<Assets> {
  const { worker, ...packed } = manifest;
  const total = Object.values(packed).flat().length;
  let loaded = 0;
  const load = async (part: string) => {
    const text = await loadPart(`${folderUrl}/${part}`);
    onProgress(++loaded / total);
    return text;
  };
  const files = Object.entries(packed).map(async ([name, parts]) => [
    name,
    await unpack(await Promise.all(parts.map(load))),
  ]);
  return Object.fromEntries(await Promise.all(files)) as Assets;
}
