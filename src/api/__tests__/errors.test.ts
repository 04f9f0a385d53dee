import {
  createErrorResponse,
  InMemoryNetwork,
  InMemoryServer,
} from '../../../dev/in-memory-server';
import { createApi, deleteStep, getHealth, listTrips } from '..';

function createFailingApi(fault) {
  const server = new InMemoryServer();
  server.setFault(() => fault);
  return createApi({
    serverUrl: server.url,
    adapter: new InMemoryNetwork([server]).httpAdapter,
  });
}

it.each([
  ['drop', 'network', true],
  ['timeout', 'timeout', true],
  [{ status: 502, body: '<html>' }, 'server_error', true],
  [{ status: 401, body: '<html>' }, 'unexpected_response', true],
  [
    { status: 401, body: { code: 'unauthorized', message: 'Sign in' } },
    'unexpected_response',
    true,
  ],
  [{ status: 408 }, 'unexpected_response', true],
  [createErrorResponse('rate_limited'), 'rate_limited', true],
  [createErrorResponse('storage_full'), 'storage_full', true],
  [createErrorResponse('invalid_token'), 'invalid_token', false],
  [createErrorResponse('link_revoked'), 'link_revoked', false],
])('classifies %j as %s', async (fault, code, isTransient) => {
  await expect(getHealth(createFailingApi(fault))).rejects.toMatchObject({
    code,
    isTransient,
  });
});

describe.each([
  ['a page', '<html>'],
  ['other JSON', { status: 'ok' }],
])('status 200 with %s', (_, body) => {
  it.each([
    ['an object', getHealth],
    ['a list', listTrips],
    ['no content', api => deleteStep(api, 'step')],
  ])('is no success where %s is expected', async (_expected, sendRequest) => {
    await expect(
      sendRequest(createFailingApi({ status: 200, body })),
    ).rejects.toMatchObject({ code: 'unexpected_response' });
  });
});
