import {parseServerAddress} from '..';

describe('parseServerAddress', () => {
  it.each([
    ['tasks.example.org', 'https://tasks.example.org'],
    ['  HTTPS://Tasks.Example.ORG/ \n', 'https://tasks.example.org'],
    ['tasks.example.org:8443', 'https://tasks.example.org:8443'],
    ['https://tasks.example.org:443', 'https://tasks.example.org'],
    ['example.org/Vikunja//', 'https://example.org/Vikunja'],
    ['example.org/vikunja/api/v1/', 'https://example.org/vikunja'],
    ['example.org/api/v2', 'https://example.org'],
    ['https://example.org/projects/3/12?page=2#top', 'https://example.org'],
    ['https://example.org/user/settings/api-tokens', 'https://example.org'],
    ['https://example.org/tasks/tasks/by/upcoming', 'https://example.org/tasks'],
    ['https://example.org/login', 'https://example.org'],
    ['http://192.168.1.20:3456', 'http://192.168.1.20:3456'],
    ['http://[FD00:0::1]:3456/', 'http://[fd00::1]:3456'],
  ])('normalizes %j', (input, baseUrl) => {
    expect(parseServerAddress(input)).toMatchObject({status: 'valid', baseUrl});
  });

  it.each([
    'localhost',
    '127.0.0.1',
    '10.1.2.3',
    '172.31.0.1',
    '169.254.1.1',
    '100.64.0.1',
    '[::1]',
    '[fe80::1]',
    '[::ffff:192.168.0.1]',
    'nas',
    'nas.local',
    'nas.lan',
    'nas.home.arpa',
    'nas.internal',
  ])('allows http for the local host %s', host => {
    expect(parseServerAddress(`http://${host}`)).toMatchObject({
      status: 'valid',
      isEncrypted: false,
    });
  });

  it.each([
    'example.org',
    '172.32.0.1',
    '100.128.0.1',
    '[2001:db8::1]',
    '3221225985',
    '0xc0000201',
    '192.168.1.1.example.org',
    'nas.local.example.org',
    'example。org',
  ])('refuses http for the public host %s', host => {
    expect(parseServerAddress(`http://${host}`)).toEqual({status: 'insecure'});
  });

  it.each([
    '',
    'https://',
    'my server',
    'ftp://example.org',
    'example..org',
    'example.org:0',
    'example.org:70000',
    'http://nas.local@example.org',
    'http://example.org\\.local',
    'http://[1::2::3]',
  ])('refuses the malformed address %j', input => {
    expect(parseServerAddress(input)).toEqual({status: 'malformed'});
  });

  it('refuses an address of more than 2,000 characters', () => {
    expect(parseServerAddress(`example.org/${'a'.repeat(2_000)}`)).toEqual({status: 'malformed'});
  });
});
