/** Browser tabs share one store. The listener gets each key that another tab writes or removes. */
export function onWriteFromAnotherTab(listener: (key: string) => void): void {
  window.addEventListener('storage', ({ key }) => {
    if (key !== null) listener(key);
  });
}
