import type { Edge } from '@pc-mouse-control/protocol/geometry';

export function getCrossingHint(edge: Edge): string {
  return `Move your mouse off the ${edge} side of your PC`;
}
