import {
  companyDetailsSchema,
  companySchema,
  inviteSchema,
  issuedCodeSchema,
  memberRefSchema,
  renameCompanySchema,
} from '@truckload/core/sync';

import { writeAs } from '../accounts/caller';
import { handOverAdmin, inviteOrReset, removeMember } from '../accounts/membership';
import { listInvitations } from '../store/codes';
import { renameCompany } from '../store/companies';
import { listMembers } from '../store/members';
import { ADMIN_ONLY, NO_CONTENT, type Routes } from './context';

export const companyRoutes: Routes = async (api, { db }) => {
  api.get(
    '/company',
    { schema: { summary: 'The company and its members', response: { 200: companyDetailsSchema } } },
    async ({ caller: { company, member } }) => ({
      ...company,
      members: await listMembers(db, company.id),
      invitations: member.isAdmin ? await listInvitations(db, company.id) : [],
    }),
  );

  api.patch(
    '/company',
    {
      config: ADMIN_ONLY,
      schema: { summary: 'Rename the company', body: renameCompanySchema, response: { 200: companySchema } },
    },
    ({ body: { name }, caller }) =>
      writeAs(db, caller, async (tx, { company }) => {
        await renameCompany(tx, company.id, name);
        return { ...company, name };
      }),
  );

  api.post(
    '/company/members',
    {
      config: ADMIN_ONLY,
      schema: {
        summary: 'Issue an invitation or reset code',
        body: inviteSchema,
        response: { 200: issuedCodeSchema },
      },
    },
    ({ body, caller }) => writeAs(db, caller, (tx, admin) => inviteOrReset(tx, admin, body.email)),
  );

  api.delete(
    '/company/members/:id',
    {
      config: ADMIN_ONLY,
      schema: { summary: 'Remove a member or an invitation', params: memberRefSchema, response: NO_CONTENT },
    },
    async ({ params, caller }, reply) => {
      await writeAs(db, caller, (tx, admin) => removeMember(tx, admin, params.id));
      return reply.code(204).send();
    },
  );

  api.post(
    '/company/admin',
    {
      config: ADMIN_ONLY,
      schema: { summary: 'Hand the admin role to a member', body: memberRefSchema, response: NO_CONTENT },
    },
    async ({ body, caller }, reply) => {
      await writeAs(db, caller, (tx, admin) => handOverAdmin(tx, admin, body.id));
      return reply.code(204).send();
    },
  );
};
