import { buildWeb } from '../../scripts/support/web-build';
import { SITE_DIR } from './settings';

export default async function buildSite() {
  if (!process.env.E2E_SKIP_BUILD) await buildWeb(SITE_DIR);
}
