import {
  buildConnectAppLink,
  buildFollowAppLink,
  formatCode,
  parseAppLink,
  parseCode,
  parseServerUrl,
  parseShareLink,
} from '../links';

const SHARE_URL = 'https://trips.example.org/t/0a1b2c';
const SHARE_LINK = {
  serverUrl: 'https://trips.example.org',
  shareToken: '0a1b2c',
  stepId: null,
};

describe('parseServerUrl', () => {
  it.each([
    ['  HTTPS://Trips.Example.org/ ', 'https://trips.example.org'],
    ['trips.example.org', 'https://trips.example.org'],
    ['trips. example. org', 'https://trips.example.org'],
    ['ｔｒｉｐｓ．example．org\u200b', 'https://trips.example.org'],
    ['trips.example.org:443', 'https://trips.example.org'],
    [
      'trips.example.org:8443/Trips/?a=b#c',
      'https://trips.example.org:8443/Trips',
    ],
    ['192.168.1.20:8000', 'http://192.168.1.20:8000'],
    ['https://192.168.1.20', 'https://192.168.1.20'],
    ['nas.local', 'http://nas.local'],
    ['nas:443', 'https://nas'],
    ['http://100.101.2.3', 'http://100.101.2.3'],
    ['[FD00::1]:8000', 'http://[fd00::1]:8000'],
    ['2001:db8::1', 'https://[2001:db8::1]'],
  ])('reads %j as %s', (text, expectedUrl) => {
    expect(parseServerUrl(text)).toEqual({ ok: true, value: expectedUrl });
  });

  it.each([
    [' ', 'empty'],
    ['my server', 'malformed'],
    ['https://', 'malformed'],
    ['ftp://trips.example.org', 'malformed'],
    ['http://localhost@trips.example.org', 'malformed'],
    ['trips..example.org', 'malformed'],
    ['trips.example.org:70000', 'malformed'],
    ['http://192.168.1.300', 'malformed'],
    ['http://3405803777', 'malformed'],
    ['http://trips.example.org', 'insecure'],
    ['http://192.168.1.1.example.org', 'insecure'],
    ['http://172.32.0.1', 'insecure'],
    ['http://[2001:db8::1]', 'insecure'],
  ])('refuses %j as %s', (text, reason) => {
    expect(parseServerUrl(text)).toEqual({ ok: false, reason });
  });
});

describe('parseShareLink', () => {
  it.each([
    SHARE_URL,
    `${SHARE_URL}/`,
    `${SHARE_URL}?utm_source=x#top`,
    'Trips.Example.org/t/0a1b2c',
    `Follow us (${SHARE_URL}).`,
    `See https://example.org/photos and then:${SHARE_URL}.`,
    `旅行はこちら${SHARE_URL}です`,
    buildFollowAppLink(SHARE_URL),
  ])('reads %j', text => {
    expect(parseShareLink(text)).toEqual({ ok: true, value: SHARE_LINK });
  });

  it('keeps the path prefix and the step', () => {
    expect(
      parseShareLink('https://example.org/t/trips/t/0a1b2c/steps/7f-3'),
    ).toEqual({
      ok: true,
      value: {
        serverUrl: 'https://example.org/t/trips',
        shareToken: '0a1b2c',
        stepId: '7f-3',
      },
    });
  });

  it.each([
    ['', 'empty'],
    ['https://trips.example.org', 'malformed'],
    ['roampost://follow?url=%E0%A4%A', 'malformed'],
    ['http://trips.example.org/t/0a1b2c', 'insecure'],
  ])('refuses %j as %s', (text, reason) => {
    expect(parseShareLink(text)).toEqual({ ok: false, reason });
  });
});

describe('codes', () => {
  it.each(['AB10CD23', ' ab10-cd23 ', 'ablo cd23', 'AB10–CD23'])(
    'reads %j',
    text => {
      expect(parseCode(text)).toEqual({ ok: true, value: 'AB10CD23' });
    },
  );

  it.each(['AB10CD2', 'AB10CD23X', 'AB10CD2U'])('refuses %j', text => {
    expect(parseCode(text)).toEqual({ ok: false, reason: 'malformed' });
  });

  it('formats a recovery code in groups of four', () => {
    expect(formatCode('0123456789ABCDEFGHJK')).toBe('0123-4567-89AB-CDEF-GHJK');
  });
});

describe('parseAppLink', () => {
  it('reads an invite', () => {
    const link = buildConnectAppLink('https://example.org/trips', 'AB10CD23');

    expect(parseAppLink(link)).toEqual({
      type: 'connect',
      serverUrl: 'https://example.org/trips',
      code: 'AB10CD23',
    });
  });

  it.each([SHARE_URL, buildFollowAppLink(SHARE_URL)])(
    'reads %s as a trip to follow',
    text => {
      expect(parseAppLink(text)).toEqual({ type: 'follow', link: SHARE_URL });
    },
  );

  it.each([
    'WIFI:S:Home;;',
    'roampost://other?a=b',
    'roampost://connect?code=1',
  ])('ignores %s', text => {
    expect(parseAppLink(text)).toBeNull();
  });
});
