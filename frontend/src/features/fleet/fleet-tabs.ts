import type { Equipment } from '@truckload/core/model';

export type FleetTab = Equipment['ownership'];

export const TAB_ROUTES = { own: '/fleet', broker: '/fleet/broker' } as const;

/** In a form's address, in place of the id of a saved row. */
export const NEW_ID = 'new';
