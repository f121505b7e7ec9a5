import { resolve } from 'node:path';

import { WEB_DIR } from './support/paths';
import { buildWeb } from './support/web-build';

void buildWeb(resolve(process.argv[2] ?? WEB_DIR));
