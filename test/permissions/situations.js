import { FEATURES } from '@roadtill/core';
import { CompanyFixture } from '@roadtill/server/test';
import { USERS } from '../support/api/roles.js';

/*
 * The columns of the permission table. `listCells(row)` returns `[{ role, refusal? }]`, where `refusal` is the expected
 * error code or "foreign". `arrange(scenario)` runs once every request is prepared, and may return the client that
 * sends them in place of the role's. A public endpoint reads no token, so it is tried signed out only.
 */

const createRoleSituation = (role) => ({
  name: `as the ${role}`,
  listCells: ({ roles }) => [{ role, refusal: roles.includes(role) ? undefined : 'forbidden' }],
});

const createFeatureSituation = (feature) => ({
  name: `with ${feature} off`,
  listCells: ({ roles, features }) =>
    features.includes(feature) ? roles.map((role) => ({ role, refusal: 'feature_disabled' })) : [{ role: roles[0] }],
  async arrange(scenario) {
    await scenario.apply(scenario.admin, 'feature.set', { feature, roles: [] });
  },
});

export const SITUATIONS = [
  ...USERS.map(createRoleSituation),
  ...FEATURES.map(createFeatureSituation),
  {
    name: 'signed out',
    includesPublicRows: true,
    listCells: ({ isPublic }) => [{ role: 'admin', refusal: isPublic ? undefined : 'unauthenticated' }],
    arrange: ({ company }) => company.server.api,
  },
  {
    name: 'as a deactivated admin',
    listCells: () => [{ role: 'admin', refusal: 'account_deactivated' }],
    async arrange(scenario) {
      const otherAdmin = await scenario.company.addUser('admin');
      await scenario.apply(otherAdmin, 'user.update', { id: scenario.admin.user.id, active: false });
    },
  },
  {
    name: 'as the admin of another company',
    listCells: () => [{ role: 'admin', refusal: 'foreign' }],
    arrange: async ({ company }) => (await CompanyFixture.create(company.server)).admin,
  },
];
