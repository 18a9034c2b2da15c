import fc from 'fast-check';
import { MemoryNetwork } from '../../companion/dev/testing/memory-companion';
import { CaptureStateMachine } from '../../companion/src/platform/capture/capture-state-machine';
import { startHeadlessPhone } from '../support/headless-phone';

const KEYS = {
  ShiftLeft: { modifier: 'shift' },
  ControlLeft: { modifier: 'ctrl' },
  AltLeft: { modifier: 'alt' },
  MetaLeft: { modifier: 'meta' },
  AltRight: { modifier: 'altGraph' },
  KeyA: { text: 'a' },
  KeyV: { text: 'v' },
  Enter: {},
  Escape: {},
  Backspace: {},
};
/** Longer than the missed pings and the first retries, after which a lost connection is back. */
const RECOVERY_DURATION_MS = 60_000;

/** A physical mouse and keyboard in front of the real capture state machine, which drives the fake desktop. */
class PhysicalInput {
  heldNames = new Set();
  /** What the PC's own applications have seen pressed and not released. */
  namesHeldOnPc = new Set();

  constructor(capture, scheduler) {
    const commands = [];
    this.capture = capture;
    this.machine = new CaptureStateMachine(
      { acquireInput: () => capture.position, releaseInput: () => undefined },
      {
        getTimeMs: () => scheduler.getMonotonicMs(),
        // `capture` runs the watchdog.
        getWatchdogDeadlineMs: () => Infinity,
        receiveCommand: () => commands.shift(),
        sendReport(report) {
          if (report.type === 'input') capture.sendInput(report.message);
          if (report.type === 'captureEnd') capture.endCapture(report.reason);
        },
      },
    );
    let captureId = 0;
    this.forwardCalls('startCapture', () => commands.push({ type: 'start', captureId: ++captureId }));
    this.forwardCalls('stopCapture', (returnPosition) => commands.push({ type: 'stop', returnPosition }));
  }

  forwardCalls(methodName, enqueueCommand) {
    const callOriginal = this.capture[methodName].bind(this.capture);
    this.capture[methodName] = (argument) => {
      callOriginal(argument);
      enqueueCommand(argument);
      this.machine.update();
    };
  }

  setHeld(name, isDown) {
    if (this.heldNames.has(name) === isDown) return;
    const key = KEYS[name];
    const disposition = key
      ? this.machine.handleKey({
          code: name,
          isDown,
          modifier: key.modifier ?? null,
          resolveText: () => key.text ?? '',
        })
      : this.machine.handleButton(name, isDown);
    const updateMethod = isDown ? 'add' : 'delete';
    this.heldNames[updateMethod](name);
    if (disposition === 'pass') this.namesHeldOnPc[updateMethod](name);
    this.capture.isButtonHeld = [...this.heldNames].some((heldName) => !KEYS[heldName]);
  }

  releaseAll() {
    for (const name of [...this.heldNames]) this.setHeld(name, false);
  }
}

const OPERATIONS = {
  toggleInput: ({ input }, { name }) => input.setHeld(name, !input.heldNames.has(name)),
  moveMouse: ({ input }, { dx, dy }) => input.capture.moveMouse(dx, dy),
  scrollWheel: ({ input }, { dy }) => input.machine.handleScroll(0, dy / 100),
  pushTowardsPhone: ({ input }) => [5_000, 10].forEach((dx) => input.capture.moveMouse(dx, 0)),
  pushTowardsPc: ({ input }) => input.capture.moveMouse(-5_000, 0),
  pressEscapeChord: ({ input }) => ['ControlLeft', 'AltLeft', 'Backspace'].forEach((name) => input.setHeld(name, true)),
  releaseAll: ({ input }) => input.releaseAll(),
  setServiceRunning: ({ phone }, { isHealthy }) => phone.platform.accessibility.setRunning(isHealthy),
  setLocked: ({ phone }, { isHealthy }) => (phone.platform.device.isLockScreenActive = !isHealthy),
  rotatePhone: ({ phone }) => phone.platform.device.rotateDisplay(),
  // TCP delivers late or never, and leaves no gap in a stream that goes on.
  stallConnections: ({ companion }) => companion.sockets.forEach((socket) => socket.pauseReads()),
  resumeConnections: ({ companion }) => companion.sockets.forEach((socket) => socket.resumeReads()),
  loseConnections: ({ companion }, { isHealthy }) => isHealthy || companion.setDroppingPackets(true),
  closeSockets: ({ companion }) => companion.sockets.forEach((socket) => socket.close()),
  reconnectPhone: ({ phone: { stores } }) => {
    stores.session.disconnect();
    stores.session.connect(stores.devices.pairedPcs[0].id);
  },
};
const FREQUENT_OPERATION_NAMES = ['toggleInput', 'moveMouse', 'pushTowardsPhone'];

const stepArbitrary = fc.record({
  operationName: fc.oneof(fc.constantFrom(...FREQUENT_OPERATION_NAMES), fc.constantFrom(...Object.keys(OPERATIONS))),
  name: fc.oneof(fc.constantFrom('left', 'left', 'right'), fc.constantFrom(...Object.keys(KEYS))),
  dx: fc.integer({ min: -300, max: 300 }),
  dy: fc.integer({ min: -300, max: 300 }),
  isHealthy: fc.constantFrom(true, true, false),
  /** `null` leaves this step's messages in flight during the next one. */
  delayMs: fc.constantFrom(null, null, 0, 20, 400, 1_100),
});

async function runSteps(steps, coverage) {
  const network = new MemoryNetwork();
  const { scheduler } = network;
  const companion = await network.addCompanion();
  const phone = await startHeadlessPhone({ scheduler, connector: network });
  const { accessibility, textField } = phone.platform;
  try {
    await phone.pairAndConnect({ address: companion.address, code: companion.issueCode() });
    const input = new PhysicalInput(companion.platform.capture, scheduler);
    const expectOneOwner = () => {
      const isOnPhone = input.machine.isCapturing;
      expect({
        isRoutedToPhone: companion.services.sharingState.pointerOwner.kind === 'device',
        isControlling: phone.stores.session.state === 'controlling',
        isCursorVisible: accessibility.cursor !== null,
        isSoftKeyboardHidden: accessibility.isSoftKeyboardHidden,
      }).toEqual({
        isRoutedToPhone: isOnPhone,
        isControlling: isOnPhone,
        isCursorVisible: isOnPhone,
        isSoftKeyboardHidden: isOnPhone,
      });
    };
    textField.focus();
    accessibility.activity.on('stroke', () => (coverage.strokeCount += 1));
    input.capture.events.on('captureEnd', (reason) => coverage.captureEndReasons.add(reason));

    for (const step of steps) {
      OPERATIONS[step.operationName]({ input, phone, companion }, step);
      if (step.delayMs !== null) await scheduler.advanceTimeAsync(step.delayMs);
    }
    await scheduler.advanceTimeAsync(1_500);
    expectOneOwner();

    input.releaseAll();
    await scheduler.advanceTimeAsync(RECOVERY_DURATION_MS);
    expectOneOwner();
    expect([...input.namesHeldOnPc]).toEqual([]);
    expect(accessibility).toMatchObject({ isFingerDown: false, contractViolations: [] });

    // A key that was still held on the phone would change what the next one types.
    accessibility.setRunning(true);
    phone.platform.device.isLockScreenActive = false;
    textField.focus();
    await scheduler.advanceTimeAsync(0);
    input.capture.moveMouse(0, 540 - input.capture.position.y);
    OPERATIONS.pushTowardsPhone({ input });
    input.setHeld('KeyA', true);
    await scheduler.advanceTimeAsync(0);
    expect(textField.text).toBe('a');
  } finally {
    await phone.stop();
    await network.close();
  }
}

test('any interleaving of input and faults ends with one pointer owner and nothing held', async () => {
  const coverage = { strokeCount: 0, captureEndReasons: new Set() };
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, (steps) => runSteps(steps, coverage)),
    { seed: 1, numRuns: 100 },
  );

  expect(coverage.strokeCount).toBeGreaterThan(0);
  expect([...coverage.captureEndReasons].sort()).toEqual(['escapeChord', 'watchdog']);
}, 300_000);
