/** Runs a command, and turns whatever it throws into a message and a failing exit code. */
export async function runMain(command: () => Promise<void>): Promise<void> {
  const { INIT_CWD, npm_lifecycle_event: script } = process.env;
  // npm runs scripts from the project's root, but paths are typed from where the user stands.
  if (INIT_CWD && script?.startsWith('stack')) process.chdir(INIT_CWD);
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
