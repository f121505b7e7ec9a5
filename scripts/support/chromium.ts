import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** How Playwright starts the machine's own Chromium. Throws when there is none. */
export function chromiumLaunchOptions(): { executablePath: string } {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('No Chromium or Chrome is on PATH. Install one, or set CHROMIUM_PATH to its program.');
  }
  return { executablePath };
}
