/** A phone keeps an app's store until the app is removed. */
export function askToKeepStorage(): void {}
