import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { WorkerInputCapture } from './worker-input-capture';

/** Answers each start with the reports in `platformData.reports`, and then exits if `platformData.shouldExit`. */
const WORKER_SOURCE = `
  const { parentPort, workerData: { platformData } } = require('node:worker_threads');
  if (platformData.startupError) throw new Error(platformData.startupError);
  parentPort.postMessage({ type: 'ready', wakeHandle: 7 });
  parentPort.on('message', ({ type }) => {
    if (type === 'start') platformData.reports?.forEach((report) => parentPort.postMessage(report));
    if (type === 'close' || platformData.shouldExit) parentPort.close();
  });`;
const MOVE = { t: 'move', dx: 1, dy: 2 };

const directory = mkdtempSync(path.join(os.tmpdir(), 'capture-'));
const workerPath = path.join(directory, 'worker.cjs');
writeFileSync(workerPath, WORKER_SOURCE);
afterAll(() => rmSync(directory, { recursive: true }));

let capture, wakeWorker;
afterEach(() => capture?.close());

async function createCapture(platformData) {
  wakeWorker = jest.fn();
  capture = await WorkerInputCapture.create({ workerPath, platformData, wakeWorker });
}

const waitForEvent = (name) => new Promise((resolve) => capture.events.on(name, resolve));

test('a command wakes the worker with its handle', async () => {
  await createCapture({});
  capture.startCapture();
  expect(wakeWorker.mock.calls).toEqual([[7]]);
});

test('creation rejects with the startup error of the worker', async () => {
  await expect(createCapture({ startupError: 'no hook' })).rejects.toThrow('no hook');
});

test('reports of an earlier capture are dropped', async () => {
  const reports = [
    { type: 'input', captureId: 0, message: { ...MOVE, dx: 9 } },
    { type: 'captureEnd', captureId: 0, reason: 'watchdog' },
    { type: 'input', captureId: 1, message: MOVE },
  ];
  await createCapture({ reports });
  capture.startCapture();
  expect(await waitForEvent('input')).toEqual(MOVE);
});

test('a local move that overtook the start of a capture goes to the device', async () => {
  await createCapture({ reports: [{ type: 'localMotion', motion: { delta: { x: 1, y: 2 } } }] });
  capture.startCapture();
  expect(await waitForEvent('input')).toEqual(MOVE);
});

test('a dead worker ends the capture, refuses the next, and is restarted', async () => {
  await createCapture({ reports: [{ type: 'pauseHotkey' }], shouldExit: true });
  capture.startCapture();
  expect(await waitForEvent('captureEnd')).toBe('error');
  capture.startCapture();
  expect(await waitForEvent('captureEnd')).toBe('error');

  const retryTimer = setInterval(() => capture.startCapture(), 50);
  await waitForEvent('pauseHotkey');
  clearInterval(retryTimer);
});
