import { ASPHALT_PLANT } from './asphalt-plant';
import { CRAWLER_CRANE } from './crawler-crane';
import { MACHINE_SHOP } from './machine-shop';
import { PROCESS_PLANT } from './process-plant';
import type { Sample } from './sample';
import { STRUCTURAL_STEEL } from './structural-steel';
import { TRANSFORMER } from './transformer';

export type { Sample };

/** Invented lists in the proportions of real ones; no figure is any maker's. */
export const SAMPLES: readonly Sample[] = [
  CRAWLER_CRANE,
  ASPHALT_PLANT,
  TRANSFORMER,
  STRUCTURAL_STEEL,
  MACHINE_SHOP,
  PROCESS_PLANT,
];
