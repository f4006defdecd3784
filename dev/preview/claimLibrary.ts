/**
 * A phone runs one copy of the app, and two tabs would overwrite each other's
 * saves. The newest tab takes the library; this resolves when it is taken away.
 */
export function claimLibrary(): Promise<void> {
  const holdForever = () => new Promise<void>(() => {});
  return navigator.locks
    .request('citelamp.library', { steal: true }, holdForever)
    .catch(() => {});
}
