import CRC32 from 'crc-32';

import { carrierOf, memoised, type LoadReport, type Vehicle } from '../rules';
import type { Paperwork } from './paperwork';

function checksum(text: string, digits: number): string {
  return (CRC32.str(text) >>> 0).toString(16).padStart(8, '0').slice(-digits);
}

/**
 * The job, the load, a checksum of its freight, and one of its truck, carrier and parties. So it is the same on
 * every reprint, and never the same for another shipment, though Re-stack reuses loads' numbers.
 */
export function billNumbering({ job, companyName }: Paperwork): (report: LoadReport) => string {
  const parties = JSON.stringify(Object.entries(job.shipping).sort());
  const revisionOf = memoised((vehicle: Vehicle) => {
    const carrier = carrierOf(vehicle) === 'own' ? companyName : '';
    // A barge's id is that of its slot in the tow, which says nothing of the barge.
    return checksum([parties, carrier, vehicle.name, vehicle.kind === 'truck' && vehicle.id].join('\n'), 4);
  });
  return ({ load, boxes, vehicle }) => {
    const packages = boxes.map(({ piece }) =>
      JSON.stringify([
        piece.mark,
        piece.description,
        piece.lengthIn,
        piece.widthIn,
        piece.heightIn,
        piece.weightLb,
      ]),
    );
    const index = String(load.index).padStart(3, '0');
    return `${job.id.slice(0, 8)}-${index}-${checksum(packages.sort().join(), 6)}-${revisionOf(vehicle)}`.toUpperCase();
  };
}
