/** Unless asked, a browser that is short of room may clear a site's store. It can be asked only over HTTPS and on loopback. */
export function askToKeepStorage(): void {
  navigator.storage?.persist().catch(console.warn);
}
