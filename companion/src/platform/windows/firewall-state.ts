import * as z from 'zod/mini';
import type { FirewallProblem } from '../shell';

const NET_FW_PROFILE2_DOMAIN = 0x1;
const NET_FW_PROFILE2_PRIVATE = 0x2;
const NET_FW_PROFILE2_PUBLIC = 0x4;
const NET_FW_ACTION_BLOCK = 0;
const NET_FW_ACTION_ALLOW = 1;
/** Indexed by the `NetworkCategory` of a connection profile. */
const PROFILES_BY_CATEGORY = [NET_FW_PROFILE2_PUBLIC, NET_FW_PROFILE2_PRIVATE, NET_FW_PROFILE2_DOMAIN];

/**
 * Prints the firewall's state as JSON, without elevation. It reads numbers only, because the text of `netsh` depends
 * on the display language. The program's paths arrive in the environment, so that no path is parsed as code.
 */
export const FIREWALL_STATE_SCRIPT = [
  "$ErrorActionPreference = 'Stop'",
  '$policy = New-Object -ComObject HNetCfg.FwPolicy2',
  "$programs = $env:PROGRAM_PATHS.Split('|')",
  '$networks = @(Get-NetConnectionProfile -ErrorAction SilentlyContinue | ForEach-Object ' +
    '{ @{ category = [int]$_.NetworkCategory; connectivity = [int]$_.IPv4Connectivity } })',
  '$enabledProfiles = @(1, 2, 4 | Where-Object { $policy.FirewallEnabled($_) })',
  '$blockAllProfiles = @(1, 2, 4 | Where-Object { $policy.BlockAllInboundTraffic($_) })',
  '$rules = @($policy.Rules | Where-Object { $_.Enabled -and $_.Direction -eq 1 -and $_.ApplicationName -and ' +
    '$programs -contains [Environment]::ExpandEnvironmentVariables($_.ApplicationName) } | ForEach-Object ' +
    '{ @{ action = [int]$_.Action; profiles = [int]$_.Profiles } })',
  'ConvertTo-Json -Compress -Depth 3 -InputObject @{ networks = $networks; enabledProfiles = $enabledProfiles; ' +
    'blockAllProfiles = $blockAllProfiles; rules = $rules }',
].join('; ');

export const firewallStateSchema = z.object({
  /** `connectivity` rises from 0 (disconnected) to 4 (internet). */
  networks: z.array(z.object({ category: z.int(), connectivity: z.int() })),
  enabledProfiles: z.array(z.int()),
  /** The profiles with "Block all incoming connections". */
  blockAllProfiles: z.array(z.int()),
  /** The enabled inbound rules of this program. `profiles` is a bit mask. */
  rules: z.array(z.object({ action: z.int(), profiles: z.int() })),
});

export type FirewallState = z.infer<typeof firewallStateSchema>;

/** The adapters of virtual machines and VPNs are often Public, so only the best-connected networks count. */
function getActiveProfiles({ networks, enabledProfiles }: FirewallState): number[] {
  const bestConnectivity = Math.max(...networks.map((network) => network.connectivity));
  const profiles = networks
    .filter((network) => network.connectivity === bestConnectivity)
    .map((network) => PROFILES_BY_CATEGORY[network.category]);
  return enabledProfiles.filter((profile) => profiles.includes(profile));
}

export function findFirewallProblems(state: FirewallState): FirewallProblem[] {
  const hasRule = (profile: number, action: number): boolean =>
    state.rules.some((rule) => rule.action === action && (rule.profiles & profile) !== 0);
  const isBlocked = (profile: number): boolean =>
    state.blockAllProfiles.includes(profile) || hasRule(profile, NET_FW_ACTION_BLOCK);

  const activeProfiles = getActiveProfiles(state);
  const isPublicOpen = hasRule(NET_FW_PROFILE2_PUBLIC, NET_FW_ACTION_ALLOW) && !isBlocked(NET_FW_PROFILE2_PUBLIC);
  const problems: FirewallProblem[] = [];
  if (activeProfiles.includes(NET_FW_PROFILE2_PUBLIC) && !isPublicOpen) problems.push('publicProfile');
  if (activeProfiles.some(isBlocked)) problems.push('blockRule');
  return problems;
}
