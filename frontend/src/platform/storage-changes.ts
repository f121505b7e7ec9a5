/** A phone runs one copy of the app, so nothing else writes to its store. */
export function onWriteFromAnotherTab(_listener: (key: string) => void): void {}
