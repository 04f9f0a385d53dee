import { createAccountCases } from './cases/accountCases';
import { createFollowerCases } from './cases/followerCases';
import { createMediaCases } from './cases/mediaCases';
import { createSocketCases } from './cases/socketCases';
import { createTripCases } from './cases/tripCases';

/** What the app relies on. Jest runs it on `InMemoryServer`, Playwright on Django. */
export function listContractCases(expect) {
  const assertions = {
    expect,
    expectError: (request, code) =>
      expect(request).rejects.toMatchObject({ code, isTransient: false }),
  };

  return Object.entries({
    ...createAccountCases(assertions),
    ...createTripCases(assertions),
    ...createMediaCases(assertions),
    ...createFollowerCases(assertions),
    ...createSocketCases(assertions),
  });
}
