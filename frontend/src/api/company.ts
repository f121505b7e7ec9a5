import {
  companyDetailsSchema,
  companySchema,
  issuedCodeSchema,
  type Company,
  type CompanyDetails,
  type IssuedCode,
} from '@truckload/core/sync';

import { command, request } from './client';

export const companyApi = {
  details: (token: string): Promise<CompanyDetails> =>
    request({ method: 'GET', url: '/company', token }, companyDetailsSchema),

  rename: (token: string, name: string): Promise<Company> =>
    request({ method: 'PATCH', url: '/company', token, data: { name } }, companySchema),

  issueCode: (token: string, email: string): Promise<IssuedCode> =>
    request({ method: 'POST', url: '/company/members', token, data: { email } }, issuedCodeSchema),

  /** `id` is a member's or an invitation's. */
  remove: (token: string, id: string): Promise<void> =>
    command({ method: 'DELETE', url: `/company/members/${encodeURIComponent(id)}`, token }),

  handOver: (token: string, id: string): Promise<void> =>
    command({ method: 'POST', url: '/company/admin', token, data: { id } }),
};
