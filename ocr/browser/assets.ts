import manifest from '../generated/manifest.json';

export type Assets = Record<keyof typeof manifest, Blob>;

/** Each packed script hands over its bytes by setting this on its own element. */
type PartScript = HTMLScriptElement & { base64?: string };

function toBytes(base64: string): Uint8Array<ArrayBuffer> {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}

/** Scripts load from file://, where a phone keeps this page, and `fetch` does not. */
function loadPart(url: string): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const script: PartScript = document.createElement('script');
    script.src = url;
    script.onload = script.onerror = () => {
      script.remove();
      if (script.base64) resolve(new Blob([toBytes(script.base64)]));
      else reject(new Error(`Could not load ${url}`));
      delete script.base64;
    };
    document.head.append(script);
  });
}

/** Loads every packed file. They come in parts so that none holds up the screen. */
export async function loadAssets(
  folderUrl: string,
  onProgress: (fraction: number) => void,
): Promise<Assets> {
  const total = Object.values(manifest).flat().length;
  let loaded = 0;
  const load = async (part: string) => {
    const blob = await loadPart(`${folderUrl}/${part}`);
    onProgress(++loaded / total);
    return blob;
  };
  const files = Object.entries(manifest).map(async ([name, parts]) => {
    const zipped = new Blob(await Promise.all(parts.map(load)));
    const stream = zipped.stream().pipeThrough(new DecompressionStream('gzip'));
    return [name, await new Response(stream).blob()];
  });
  return Object.fromEntries(await Promise.all(files)) as Assets;
}
