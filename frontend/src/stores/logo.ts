import { LOGO_FORMAT } from '@truckload/core/formats';
import { inTurn, type Session } from '@truckload/core/sync';
import { create } from 'zustand';

import { logoApi } from '@/api/logo';
import { readLogoCache, writeLogoCache } from '@/platform/logo-cache';
import type { PickedFile } from '@/platform/pick-file';

import { followSession, updateIdentity, useSession, withSession } from './session';
import { onDevice, parseRecord, recordText } from './stored-record';

interface LogoState {
  /** The cached picture, for screens and documents. It stays until a newer one has arrived whole. */
  dataUri: string | null;
  /** Where that picture came from. */
  logoUrl: string | null;
}

const NO_LOGO: LogoState = { dataUri: null, logoUrl: null };

export const useLogo = create<LogoState>(() => NO_LOGO);

const takeTurn = inTurn();

function publish(token: string, { dataUri, logoUrl }: LogoState): void {
  if (token === useSession.getState().session?.token) useLogo.setState({ dataUri, logoUrl });
}

async function showCachedLogo({ token, company }: Session): Promise<void> {
  const cached = parseRecord(LOGO_FORMAT, await readLogoCache(company.id));
  if (cached && useLogo.getState().dataUri === null) publish(token, cached);
}

async function fetchNewLogo(): Promise<void> {
  const { session } = useSession.getState();
  const logoUrl = session?.company.logoUrl;
  if (!logoUrl || logoUrl === useLogo.getState().logoUrl) return;
  const dataUri = await withSession((token) => logoApi.download(token, logoUrl));
  publish(session.token, { dataUri, logoUrl });
  await onDevice(writeLogoCache(session.company.id, recordText(LOGO_FORMAT, { logoUrl, dataUri })));
}

/** If the upload fails, the old logo stays. */
export async function uploadLogo(file: PickedFile): Promise<void> {
  await withSession(async (token) => {
    const logoUrl = await logoApi.upload(token, file);
    const company = useSession.getState().session?.company;
    if (company) await updateIdentity(token, { company: { ...company, logoUrl } });
  });
  // The upload has worked even if this fails, and the next refresh tries it again.
  await takeTurn(fetchNewLogo).catch(() => undefined);
}

followSession((session) => {
  const cacheShown = showCachedLogo(session).catch(() => undefined);
  // The session is published again at each refresh, which also retries a download that failed.
  const refresh = (): void => void cacheShown.then(() => takeTurn(fetchNewLogo)).catch(() => undefined);
  const unsubscribe = useSession.subscribe(refresh);
  refresh();
  return () => {
    unsubscribe();
    useLogo.setState(NO_LOGO);
  };
});
