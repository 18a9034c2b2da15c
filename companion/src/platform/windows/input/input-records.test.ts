import fc from 'fast-check';
import {
  createButtonRecord,
  createKeyRecord,
  createMoveRecord,
  createTextRecords,
  WheelAccumulator,
  type InputRecord,
  type MouseRecord,
} from './input-records';

function getMouseRecord(record: InputRecord): MouseRecord {
  if (!('mi' in record)) throw new Error('record is not a mouse record');
  return record.mi;
}

test('every pixel of a virtual desktop at any origin survives normalization', () => {
  const origin = fc.integer({ min: -8000, max: 0 });
  const size = fc.integer({ min: 640, max: 16_384 });
  const property = fc.property(origin, size, fc.nat(), (x, width, index) => {
    const offset = index % width;
    const { dx = NaN } = getMouseRecord(createMoveRecord({ x: x + offset, y: 0 }, { x, y: 0, width, height: 1080 }));
    expect(Math.floor((dx * width) / 65_536)).toBe(offset);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('a position outside the virtual desktop stays in the normalized range', () => {
  const screen = { x: -1920, y: 0, width: 3840, height: 1080 };
  expect(createMoveRecord({ x: 9999, y: -5 }, screen)).toEqual(createMoveRecord({ x: 1919, y: 0 }, screen));
});

test('the primary button is the right one where the buttons are swapped', () => {
  expect(createButtonRecord('left', true, true)).toEqual(createButtonRecord('right', true, false));
});

test('scrolling that is finer than a wheel unit adds up', () => {
  const wheel = new WheelAccumulator();
  const records = Array.from({ length: 1000 }, () => wheel.createRecords(0, 0.001)).flat();
  expect(records.reduce((sum, record) => sum + getMouseRecord(record).mouseData!, 0)).toBe(-120);
});

test('a huge scroll keeps its direction in 16 bits', () => {
  expect(new WheelAccumulator().createRecords(10_000, 0)).toEqual([{ mi: { mouseData: 32_767, dwFlags: 0x1000 } }]);
});

test('an extended key is sent by its scan code, with the extended flag', () => {
  expect(createKeyRecord(0x25, 0xe04b, false)).toEqual({ ki: { wVk: 0x25, wScan: 0x4b, dwFlags: 0xb } });
});

test('Pause is sent by its virtual key', () => {
  expect(createKeyRecord(0x13, 0x45, true)).toEqual({ ki: { wVk: 0x13, wScan: 0x45, dwFlags: 0 } });
});

test('a character outside the BMP is two packets', () => {
  expect(createTextRecords('🙂')).toMatchObject([0xd83d, 0xd83d, 0xde42, 0xde42].map((wScan) => ({ ki: { wScan } })));
});

test('CRLF is one press of Enter', () => {
  expect(createTextRecords('\r\n')).toEqual([createKeyRecord(0x0d, 0x1c, true), createKeyRecord(0x0d, 0x1c, false)]);
});

test('a lone space is a press of the Space key', () => {
  expect(createTextRecords(' ')).toEqual([createKeyRecord(0x20, 0x39, true), createKeyRecord(0x20, 0x39, false)]);
});
