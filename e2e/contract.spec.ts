import { listContractCases } from '../dev/in-memory-server/__tests__/contractCases';
import { createContractFixture } from '../dev/in-memory-server/__tests__/contractFixture';
import { networkTransport } from '../src/api/networkTransport';
import { createPhoto, expect, test } from './support';

async function sendRequest({ url, ...options }) {
  const { status, headers } = await fetch(url, options);
  return { status, headers: Object.fromEntries(headers) };
}

for (const [title, runCase] of listContractCases(expect)) {
  test(title, async ({ server }) => {
    const fixture = await createContractFixture({
      serverUrl: server.url,
      transport: networkTransport,
      photoBytes: (await createPhoto()).bytes,
      createOwnerCode: () => server.admin.createOwnerCode(),
      sendRequest,
    });
    try {
      await runCase(fixture);
    } finally {
      fixture.closeConnections();
    }
  });
}
