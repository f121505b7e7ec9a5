import { ensureWebBuild } from './support/current-web-build';
import { runScript } from './support/run-script';

runScript(ensureWebBuild);
