import { InMemoryNetwork, InMemoryServer } from '..';
import { listContractCases } from './contractCases';
import { createContractFixture } from './contractFixture';

let fixture;

beforeEach(async () => {
  const server = new InMemoryServer();
  const network = new InMemoryNetwork([server]);
  fixture = await createContractFixture({
    serverUrl: server.url,
    transport: network,
    photoBytes: Buffer.alloc(1000, 'photo'),
    createOwnerCode: () => server.createOwnerCode(),
    sendRequest: request => network.sendRequest(request),
  });
});

afterEach(() => fixture.closeConnections());

it.each(listContractCases(expect))('%s', (_, runCase) => runCase(fixture));
