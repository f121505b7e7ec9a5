import { runMain } from '../run-main';
import { stackCommand } from '../stack/command';
import { planOnHermes } from './plan-on-hermes';

await runMain(() => stackCommand(process.argv.slice(2), planOnHermes));
