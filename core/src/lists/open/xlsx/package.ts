import { textDecode } from '@borewit/text-codec';
import JSZip from 'jszip';

import { MAX_UNZIPPED_BYTES, tooLarge } from '../../sheet';
import { Allowance } from './allowance';
import { attributesOf, elementsAt, parseXml, type XmlNode } from './xml';

/** What JSZip's entries have beyond its type declarations. */
interface ZipEntry {
  _data?: { uncompressedSize?: number };
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

export interface Relation {
  id: string;
  /** The last word of the relation's type, which strict and transitional workbooks share. */
  kind: string;
  path: string;
}

function resolvePath(folder: string, target: string): string {
  const steps: string[] = [];
  for (const step of (target.startsWith('/') ? target : folder + target).split('/')) {
    if (step === '..') steps.pop();
    else if (step && step !== '.') steps.push(step);
  }
  return steps.join('/');
}

const partKey = (path: string): string => path.replace(/\\/g, '/').replace(/^\//, '').toLowerCase();

/** The zip package of a workbook. Only the parts asked for are unpacked, so pictures never are. */
export class Package {
  readonly allowance = new Allowance();
  private bytesLeft = MAX_UNZIPPED_BYTES;

  private constructor(private readonly entries: Map<string, ZipEntry>) {}

  static async open(bytes: Uint8Array): Promise<Package> {
    const { files } = await JSZip.loadAsync(bytes);
    return new Package(
      new Map(Object.values(files).map((file) => [partKey(file.name), file as unknown as ZipEntry])),
    );
  }

  has(path: string): boolean {
    return this.entries.has(partKey(path));
  }

  /** The declared size refuses a large part at once; the running count catches one that understates it. */
  async read(path: string): Promise<string> {
    const entry = this.entries.get(partKey(path));
    if (!entry) throw new Error(`No part ${path}`);
    const refusal = (): Error => tooLarge(MAX_UNZIPPED_BYTES, ' when unzipped');
    if ((entry._data?.uncompressedSize ?? 0) > this.bytesLeft) throw refusal();
    const bytes = await new Promise<Uint8Array>((resolve, reject) => {
      const stream = entry.internalStream('uint8array');
      stream.on('data', (chunk) => {
        this.bytesLeft -= chunk.length;
        if (this.bytesLeft >= 0) return;
        stream.pause();
        reject(refusal());
      });
      stream.accumulate().then(resolve, reject);
    });
    // XML is UTF-8 unless it starts with UTF-16's byte order mark.
    return textDecode(bytes, bytes[0] === 0xff ? 'utf-16le' : 'utf-8');
  }

  async parse(path: string): Promise<XmlNode[]> {
    return parseXml(this.allowance.charge(await this.read(path)));
  }

  /** What a part points to; '' is the package itself. */
  async relationsOf(path: string): Promise<Relation[]> {
    const folder = path.slice(0, path.lastIndexOf('/') + 1);
    const relationsPath = `${folder}_rels/${path.slice(folder.length)}.rels`;
    if (!this.has(relationsPath)) return [];
    return elementsAt(await this.parse(relationsPath), 'Relationships', 'Relationship').map((node) => {
      const { Id = '', Type = '', Target = '' } = attributesOf(node);
      return { id: Id, kind: Type.slice(Type.lastIndexOf('/') + 1), path: resolvePath(folder, Target) };
    });
  }
}
