import { expect, it } from 'vitest';
import { getClientNetwork } from './rate-limit.js';

it.each([
  ['2001:db8:0:1::1', '2001:DB8::1:aaaa:bbbb:cccc:dddd'],
  ['192.0.2.1', '::ffff:192.0.2.1'],
])('counts %s and %s as one client', (ip, otherIp) => {
  expect(getClientNetwork({ ip })).toBe(getClientNetwork({ ip: otherIp }));
});

it.each([
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
  ['unknown', undefined],
])('counts %s and %s as two clients', (ip, otherIp) => {
  expect(getClientNetwork({ ip })).not.toBe(getClientNetwork({ ip: otherIp }));
});
