import {
  pullReplySchema,
  pushReplySchema,
  type PullReply,
  type PushReply,
  type SyncOp,
} from '@truckload/core/sync';

import { request } from './client';

export const fleetApi = {
  // axios leaves a null parameter out, which asks for every row.
  pull: (token: string, since: string | null, device?: string): Promise<PullReply> =>
    request({ method: 'GET', url: '/fleet', token, params: { since, device } }, pullReplySchema),

  push: (token: string, ops: readonly SyncOp[]): Promise<PushReply> =>
    request({ method: 'POST', url: '/sync', token, data: ops }, pushReplySchema),
};
