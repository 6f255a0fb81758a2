/** Runs in the page. */
export async function storedKeys() {
  const resultOf = <Result>(request: IDBRequest<Result>) =>
    new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await resultOf(indexedDB.open('keyval-store'));
  const bulk = await resultOf(database.transaction('keyval').objectStore('keyval').getAllKeys());
  return [...Object.keys(localStorage), ...bulk];
}
