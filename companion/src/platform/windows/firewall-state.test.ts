import { findFirewallProblems, type FirewallState } from './firewall-state';

const PUBLIC_NETWORK = { category: 0, connectivity: 4 };
const PRIVATE_NETWORK = { category: 1, connectivity: 4 };
const ALLOW_PRIVATE = { action: 1, profiles: 2 };
const ALLOW_ALL = { action: 1, profiles: 0x7fffffff };
const BLOCK_PRIVATE = { action: 0, profiles: 2 };
const BLOCK_PUBLIC = { action: 0, profiles: 4 };

test.each<[string, Partial<FirewallState>, string[]]>([
  ['an allowed Private network', { rules: [ALLOW_PRIVATE] }, []],
  ['a Public network with a Private rule', { networks: [PUBLIC_NETWORK], rules: [ALLOW_PRIVATE] }, ['publicProfile']],
  ['an allowed Public network', { networks: [PUBLIC_NETWORK], rules: [ALLOW_ALL] }, []],
  ['a block rule beside an allow rule', { rules: [ALLOW_ALL, BLOCK_PRIVATE] }, ['blockRule']],
  ['a block rule of an inactive profile', { rules: [ALLOW_PRIVATE, BLOCK_PUBLIC] }, []],
  ['a blocked Public network', { networks: [PUBLIC_NETWORK], rules: [BLOCK_PUBLIC] }, ['publicProfile', 'blockRule']],
  ['"Block all incoming connections"', { blockAllProfiles: [2], rules: [ALLOW_ALL] }, ['blockRule']],
  ['a firewall that is off', { enabledProfiles: [], networks: [PUBLIC_NETWORK], rules: [BLOCK_PUBLIC] }, []],
  ['a Public virtual adapter', { networks: [PRIVATE_NETWORK, { category: 0, connectivity: 1 }] }, []],
  ['no network', { networks: [], rules: [BLOCK_PRIVATE] }, []],
])('the problems of %s', (_name, changes, expected) => {
  const state = { networks: [PRIVATE_NETWORK], enabledProfiles: [1, 2, 4], blockAllProfiles: [], rules: [] };
  expect(findFirewallProblems({ ...state, ...changes })).toEqual(expected);
});
