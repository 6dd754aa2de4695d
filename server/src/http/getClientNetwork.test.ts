import { expect, it } from 'vitest';
import { getClientNetwork } from './getClientNetwork.js';

it.each([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:0:1::7', '2001:db8:0:1::'],
  ['2001:0DB8:0000:0001:ffff:ffff:ffff:ffff', '2001:db8:0:1::'],
  ['2001:db8:0:2::7', '2001:db8:0:2::'],
  ['fe80::1%eth0', 'fe80::'],
  ['unknown', 'unknown'],
  [undefined, 'disconnected'],
])('counts the address %s as %s', (address, expected) => {
  expect(getClientNetwork(address)).toBe(expected);
});
