import type { TransferRow } from '@pc-mouse-control/protocol/transfer/transfer';
import type { CommandResult, WindowJoinedPc, WindowState } from '../../src/window/window-api';
import { createDevice, createRow, createState, MAIN_MONITOR, NOW_EPOCH_MS, SIDE_MONITOR } from './window-fixtures';

/** One state of the window. Screenshots and the accessibility check use the same scenarios. */
export interface WindowScenario {
  name: string;
  /** `null`: the companion has stopped. */
  state: WindowState | null;
  rows?: TransferRow[];
  /** The buttons to press, in order. */
  buttonNames?: string[];
  commandResult?: CommandResult;
  expectedText: string;
}

const LONG_NAME = 'Galaxy Tab S10 Ultra in the upstairs meeting room (shared, please return it)';
const OPEN_PAIRING = { kind: 'open', code: '482913', expiresAt: NOW_EPOCH_MS + 84_000 } as const;
const LAPTOP = { hostId: 'laptop', name: 'Work-Laptop', address: '192.168.1.41:47801' };
const JOINED_PC: WindowJoinedPc = {
  ...LAPTOP,
  edge: 'left',
  state: 'connected',
  problem: null,
  isDiscovered: true,
  roundTripMs: 2,
};
const DESK_DEVICES = [
  createDevice('Pixel 9', 'right', { state: 'controlling' }),
  createDevice('Galaxy Tab', 'bottom', { state: 'offline' }),
  createDevice('Studio-PC', 'left', { kind: 'pc' }),
];
const ROWS = [
  createRow('Boarding pass.pdf', { sizeBytes: 184_000 }),
  createRow('https://example.com/route', { kind: 'text', sizeBytes: 25, linkUrl: 'https://example.com/route' }),
  createRow('IMG_2041.jpg', { state: 'failed', failureReason: 'hashMismatch' }),
  createRow('Holiday film.mp4', {
    direction: 'send',
    state: 'running',
    sizeBytes: 1_400_000_000,
    bytesDone: 610_000_000,
    bytesPerSecond: 48_000_000,
  }),
];

export const WINDOW_SCENARIOS: WindowScenario[] = [
  { name: 'first-run', state: createState({ devices: [], pairing: OPEN_PAIRING }), expectedText: '482 913' },
  { name: 'first-run-closed', state: createState({ devices: [] }), expectedText: 'No devices yet' },
  {
    name: 'pairing-locked',
    state: createState({ devices: [], pairing: { kind: 'locked', unlocksAt: NOW_EPOCH_MS + 42_000 } }),
    expectedText: 'Too many wrong codes',
  },
  {
    name: 'no-network',
    state: createState({
      devices: [],
      pairing: OPEN_PAIRING,
      pc: { name: LONG_NAME, hosts: [], port: 47801 },
      diagnostics: { problems: ['noLocalNetwork'], discoveryPort: 47800, isFirewallChecked: true },
    }),
    expectedText: 'isn’t on a local network',
  },
  { name: 'add-device', state: createState({ pairing: OPEN_PAIRING }), expectedText: 'Add a device' },
  {
    name: 'replacement',
    state: createState({
      pendingReplacement: {
        deviceId: 'Pixel 9',
        oldName: 'Pixel 9',
        newName: 'Pixel 9',
        expiresAtEpochMs: NOW_EPOCH_MS + 60_000,
      },
    }),
    expectedText: 'Replace Pixel 9?',
  },
  {
    name: 'autostart-offer',
    state: createState({ autostart: { isEnabled: false, isOffered: true } }),
    expectedText: 'Start when you sign in?',
  },
  {
    name: 'desk',
    state: createState({ devices: DESK_DEVICES, pointerOwner: { kind: 'device', deviceId: 'Pixel 9' } }, [
      MAIN_MONITOR,
      SIDE_MONITOR,
    ]),
    expectedText: 'Control active',
  },
  {
    name: 'many-devices',
    state: createState({
      isPaused: true,
      devices: Array.from({ length: 10 }, (_, index) =>
        createDevice(`${LONG_NAME} ${index}`, index < 4 ? 'right' : index < 8 ? 'top' : 'left', {
          state: index % 3 ? 'connected' : 'offline',
        }),
      ),
    }),
    expectedText: 'Paused',
  },
  {
    name: 'service-off',
    state: createState({
      devices: [createDevice('Pixel 9', 'right', { controlProblem: 'serviceOff' })],
      notices: [
        { noticeId: 1, reason: 'locked', text: 'Unlock Pixel 9 to control it', createdAtEpochMs: NOW_EPOCH_MS },
      ],
    }),
    expectedText: 'accessibility service',
  },
  { name: 'remove-device', state: createState(), buttonNames: ['Remove'], expectedText: 'Remove Pixel 9?' },
  {
    name: 'join',
    state: createState({ discoveredPcs: [LAPTOP] }),
    buttonNames: ['Join a PC', 'Work-Laptop', 'Join'],
    commandResult: { isSuccess: false, reason: 'badCode', attemptsLeft: 4 },
    expectedText: '4 attempts left',
  },
  {
    name: 'joined-pc-failed',
    state: createState({
      devices: [],
      joinedPcs: [{ ...JOINED_PC, state: 'failed', problem: 'portUnreachable', roundTripMs: null }],
    }),
    expectedText: 'firewall blocks',
  },
  {
    name: 'connection-check',
    state: createState({
      joinedPcs: [JOINED_PC],
      diagnostics: { problems: ['publicProfile'], discoveryPort: 47800, isFirewallChecked: true },
    }),
    buttonNames: ['Connection check'],
    expectedText: 'round trip 4 ms',
  },
  {
    name: 'damaged-file',
    state: createState({ fileProblems: [{ filePath: 'D:\\Pc Mouse Control\\settings.json', problem: 'damaged' }] }),
    expectedText: 'A settings file is damaged',
  },
  {
    name: 'approval',
    state: createState({
      pendingApproval: {
        approvalId: 'a',
        deviceId: 'Pixel 9',
        deviceName: 'Pixel 9',
        expiresAtEpochMs: NOW_EPOCH_MS + 52_000,
      },
    }),
    expectedText: 'Let Pixel 9 control this PC?',
  },
  {
    name: 'sharing',
    state: createState({
      devices: [createDevice('Pixel 9', 'right', { state: 'viewing' })],
      activeShare: { deviceId: 'Pixel 9', deviceName: 'Pixel 9', startedAtEpochMs: NOW_EPOCH_MS },
    }),
    expectedText: 'Sharing your screen',
  },
  {
    name: 'transfers-no-device',
    state: createState({ devices: [] }),
    buttonNames: ['Transfers'],
    expectedText: 'Pair a device',
  },
  { name: 'transfers-empty', state: createState(), buttonNames: ['Transfers'], expectedText: 'No transfers yet' },
  {
    name: 'transfers',
    state: createState({ devices: DESK_DEVICES }),
    rows: ROWS,
    buttonNames: ['Transfers'],
    expectedText: '1 item to go',
  },
  {
    name: 'transfers-10000-rows',
    state: createState({ devices: [createDevice('Pixel 9', 'right', { state: 'offline' })] }),
    rows: Array.from({ length: 10_000 }, (_, index) =>
      createRow(`${LONG_NAME}, ${LONG_NAME} ${index}.jpg`, { direction: 'send', state: 'queued' }),
    ),
    buttonNames: ['Transfers'],
    expectedText: '10,000 items to go',
  },
  { name: 'settings', state: createState(), buttonNames: ['Settings'], expectedText: 'Ignore corners' },
  { name: 'stopped', state: null, expectedText: 'has stopped' },
];
