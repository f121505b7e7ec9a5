import { resetPassword, runServer, settingsFromEnv } from './index';

async function main(args: string[]): Promise<void> {
  const settings = settingsFromEnv(process.env);
  if (args.length === 0) return runServer(settings);
  const [command, email] = args;
  if (command !== 'reset-password' || args.length !== 2) {
    throw new Error('Usage: npm run -s backend [-- reset-password EMAIL]');
  }
  console.log(await resetPassword(email, settings));
}

main(process.argv.slice(2)).catch((error: Error) => {
  // A refused connection to a host with several addresses has no message of its own.
  console.error(error.message || error);
  process.exitCode = 1;
});
