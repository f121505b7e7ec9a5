import { runMain } from './run-main';

const USAGE = `Usage: truckload <command> [options]

  stack   plan a packing list or a job
  serve   run the backend and the web app

Add --help to a command for its options.`;

async function runCommand([command, ...args]: string[]): Promise<void> {
  // Each command is loaded when it is asked for, so that stack starts without the backend.
  if (command === 'stack') return (await import('./stack/command')).stackCommand(args);
  if (command === 'serve') return (await import('./serve')).serve(args);
  if (command === '--help' || command === '-h') return console.log(USAGE);
  throw new Error(USAGE);
}

await runMain(() => runCommand(process.argv.slice(2)));
