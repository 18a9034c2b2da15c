import { UnsupportedDesktopError } from '../../companion-platform';
import { GENERIC_EVENT_HEADER_BYTES, PACKET_BYTES, type Extension, type XConnection } from '../xcb/x-connection';

// Values and layouts from XI2.h and XI2proto.h.
const XinputRequest = { selectEvents: 46, queryVersion: 47, queryDevice: 48 } as const;
export const XinputEvent = {
  deviceChanged: 1,
  hierarchyChanged: 11,
  rawKeyPress: 13,
  rawKeyRelease: 14,
  rawButtonPress: 15,
  rawButtonRelease: 16,
  rawMotion: 17,
} as const;
const ALL_DEVICES = 0;
const ALL_MASTER_DEVICES = 1;
const VALUATOR_CLASS = 2;
const SCROLL_CLASS = 3;
const MODE_ABSOLUTE = 1;
const SCROLL_TYPE_VERTICAL = 1;
const POINTER_EMULATED_FLAG = 1 << 16;
const DEVICE_INFO_BYTES = 12;

export interface RawEvent {
  /** The id of the physical device. */
  sourceId: number;
  /** The keycode or the button number. */
  detail: number;
  /** The server derived it from another event: a wheel button from smooth scrolling, or the reverse. */
  isEmulated: boolean;
  /** Values after acceleration, by axis number. Axes that did not change are missing. */
  axisValues: (number | undefined)[];
}

export interface DeviceAxes {
  /** The range of each absolute axis, by axis number. */
  absoluteRanges: Map<number, number>;
  /** `increment` is the value of one wheel notch. */
  scrollAxes: { axisNumber: number; isVertical: boolean; increment: number }[];
}

function readFixedPoint(bytes: Buffer, offset: number): number {
  return bytes.readInt32LE(offset) + bytes.readUInt32LE(offset + 4) / 2 ** 32;
}

/** From version 2.1, raw events also arrive during a grab. */
export function requireXinput(connection: XConnection): Extension {
  const xinput = connection.requireExtension('XInputExtension');
  const version = connection.queryExtensionRequest(xinput, XinputRequest.queryVersion, [2 | (2 << 16)]);
  if (version === null || version.readUInt16LE(10) < 1) {
    throw new UnsupportedDesktopError('The X server is too old: XInput 2.1 is required.');
  }
  return xinput;
}

/** Selects raw input from every device. */
export function selectRawEvents(connection: XConnection): Extension {
  const xinput = requireXinput(connection);
  const encodeMask = (deviceId: number, eventTypes: number[]): number[] => [
    deviceId | (1 << 16),
    eventTypes.reduce((mask, eventType) => mask | (1 << eventType), 0),
  ];
  const { deviceChanged, hierarchyChanged, ...rawEvents } = XinputEvent;
  const masks = [
    encodeMask(ALL_DEVICES, [deviceChanged, hierarchyChanged]),
    encodeMask(ALL_MASTER_DEVICES, Object.values(rawEvents)),
  ];
  connection.sendExtensionRequest(xinput, XinputRequest.selectEvents, [
    connection.rootWindow,
    masks.length,
    ...masks.flat(),
  ]);
  return xinput;
}

export function parseRawEvent(event: Buffer): RawEvent {
  const axisValues: RawEvent['axisValues'] = [];
  // The mask is followed by one accelerated and then one unaccelerated value for each of its set bits.
  let valueOffset = GENERIC_EVENT_HEADER_BYTES + 4 * event.readUInt16LE(22);
  const valuesEnd = (valueOffset + event.length) / 2;
  for (let axisNumber = 0; valueOffset < valuesEnd; axisNumber++) {
    const maskByte = event.readUInt8(GENERIC_EVENT_HEADER_BYTES + (axisNumber >> 3));
    if ((maskByte & (1 << (axisNumber & 7))) === 0) continue;
    axisValues[axisNumber] = readFixedPoint(event, valueOffset);
    valueOffset += 8;
  }
  return {
    sourceId: event.readUInt16LE(20),
    detail: event.readUInt32LE(16),
    isEmulated: (event.readUInt32LE(24) & POINTER_EMULATED_FLAG) !== 0,
    axisValues,
  };
}

/** A device that was unplugged has no axes. */
export function queryDeviceAxes(connection: XConnection, xinput: Extension, deviceId: number): DeviceAxes {
  const axes: DeviceAxes = { absoluteRanges: new Map(), scrollAxes: [] };
  const reply = connection.queryExtensionRequest(xinput, XinputRequest.queryDevice, [deviceId]);
  if (reply === null) return axes;
  const paddedNameLength = 4 * Math.ceil(reply.readUInt16LE(PACKET_BYTES + 8) / 4);
  let offset = PACKET_BYTES + DEVICE_INFO_BYTES + paddedNameLength;
  for (; offset < reply.length; offset += 4 * reply.readUInt16LE(offset + 2)) {
    const classType = reply.readUInt16LE(offset);
    const axisNumber = reply.readUInt16LE(offset + 6);
    if (classType === VALUATOR_CLASS && reply.readUInt8(offset + 40) === MODE_ABSOLUTE) {
      axes.absoluteRanges.set(axisNumber, readFixedPoint(reply, offset + 20) - readFixedPoint(reply, offset + 12));
    } else if (classType === SCROLL_CLASS) {
      const isVertical = reply.readUInt16LE(offset + 8) === SCROLL_TYPE_VERTICAL;
      axes.scrollAxes.push({ axisNumber, isVertical, increment: readFixedPoint(reply, offset + 16) });
    }
  }
  return axes;
}
