import { File, Paths } from 'expo-file-system';

/** Among the documents, because the system may empty the cache folder while there is no signal. */
function cacheFile(companyId: string): File {
  return new File(Paths.document, `logo-${encodeURIComponent(companyId)}.json`);
}

export async function readLogoCache(companyId: string): Promise<string | null> {
  const file = cacheFile(companyId);
  return file.exists ? file.text() : null;
}

export async function writeLogoCache(companyId: string, text: string): Promise<void> {
  cacheFile(companyId).write(text);
}
