/** Only a browser has a history of its own. */
export function useHistoryGuard(_isOn: boolean, _mayLeave: () => Promise<boolean>): void {}
