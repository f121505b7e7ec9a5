import { companyKey, readText, writeText } from './storage';

export function readLogoCache(companyId: string): Promise<string | null> {
  return readText(companyKey(companyId, 'logo'));
}

export function writeLogoCache(companyId: string, text: string): Promise<void> {
  return writeText(companyKey(companyId, 'logo'), text);
}
