import { randomUUID } from 'node:crypto';

import * as requests from '../../../../src/api';

export function createAccountCases({ expect, expectError }) {
  return {
    'health and sync report the same epoch': async ({ owner, getSyncPage }) => {
      expect((await requests.getHealth(owner.api)).epoch).toBe(
        (await getSyncPage()).epoch,
      );
    },

    'a code works once': async ({ signIn, createInviteCode }) => {
      const code = await createInviteCode();
      await signIn(code);
      await expectError(signIn(code), 'invalid_code');
    },

    'a repeated sign-in request gives the same user': async ({
      signIn,
      createInviteCode,
    }) => {
      const [code, requestId] = [await createInviteCode(), randomUUID()];
      const { id } = await signIn(code, { requestId });
      expect((await signIn(code, { requestId })).id).toBe(id);
    },

    'a device code adds a device to the same user': async ({
      owner,
      signIn,
    }) => {
      await signIn((await requests.createDeviceCode(owner.api)).code);
      expect(
        (await requests.listDevices(owner.api))
          .map(device => device.isCurrent)
          .sort(),
      ).toEqual([false, true]);
    },

    'a recovery code signs in to the same user': async ({ owner, signIn }) => {
      expect(
        (await signIn((await requests.createRecoveryCode(owner.api)).code)).id,
      ).toBe(owner.id);
    },

    'a token is refused after signing out': async ({ owner }) => {
      await requests.deleteSession(owner.api);
      await expectError(requests.listTrips(owner.api), 'invalid_token');
    },
  };
}
