import { mdiCellphone, mdiMonitor } from '@mdi/js';
import { CONNECTION_STATE_TEXT } from '@pc-mouse-control/presentation/connection-text';
import type { Tone } from '@pc-mouse-control/presentation/tokens';
import type { DeviceKind } from '@pc-mouse-control/protocol/messages/fields';
import type { WindowDevice } from '../../src/window/window-api';

export const DEVICE_ICONS: Record<DeviceKind, string> = { android: mdiCellphone, pc: mdiMonitor };

export const DEVICE_STATE_TEXT: Record<WindowDevice['state'], { label: string; tone: Tone }> = {
  offline: { label: 'Offline', tone: 'neutral' },
  connected: CONNECTION_STATE_TEXT.connected,
  controlling: CONNECTION_STATE_TEXT.controlling,
  viewing: { label: 'Viewing this PC', tone: 'active' },
};
