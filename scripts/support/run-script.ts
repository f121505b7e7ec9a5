/** Runs a script's work, and ends a failure with its message instead of a stack. */
export function runScript(work: () => Promise<unknown>): void {
  work().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
