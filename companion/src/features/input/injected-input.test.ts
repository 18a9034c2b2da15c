import type { KeyMessage } from '@pc-mouse-control/protocol/messages/message';
import fc from 'fast-check';
import { FakeInputInjector } from '../../../dev/fakes/fake-input';
import { InjectedInput } from './injected-input';

function applyKeys(...keys: Partial<KeyMessage>[]) {
  const injector = new FakeInputInjector();
  const input = new InjectedInput(injector);
  for (const key of keys) input.applyKey({ t: 'key', code: '', text: '', mods: [], ...key });
  return injector.actions;
}

test("text follows the sender's layout", () => {
  expect(applyKeys({ code: 'KeyY', text: 'z', down: true }, { code: 'KeyY', down: false })).toEqual(['type z']);
});

test('a shortcut uses the physical key, with the modifiers that were held before the crossing', () => {
  expect(applyKeys({ code: 'KeyY', text: 'z', mods: ['ctrl'] })).toEqual([
    'down ControlLeft',
    'down KeyY',
    'up KeyY',
    'up ControlLeft',
  ]);
});

test('a held modifier is not pressed twice or released early', () => {
  expect(applyKeys({ code: 'AltLeft', mods: ['alt'], down: true }, { code: 'Tab', mods: ['alt'] })).toEqual([
    'down AltLeft',
    'down Tab',
    'up Tab',
  ]);
});

test('a soft keyboard letter with Ctrl is a shortcut', () => {
  expect(applyKeys({ text: 'c', mods: ['ctrl'] })).toContain('down KeyC');
});

test("a soft keyboard shortcut uses the letter's key in the PC's layout", () => {
  const injector = new FakeInputInjector();
  injector.codesByLetter.set('a', 'KeyQ');
  new InjectedInput(injector).applyKey({ t: 'key', code: '', text: 'A', mods: ['ctrl'] });
  expect(injector.actions).toContain('down KeyQ');
});

test('AltGr text fires no shortcut', () => {
  expect(applyKeys({ code: 'AltRight', down: true }, { code: 'KeyQ', text: '@', down: true })).toEqual(['type @']);
});

test('a dead key types nothing of its own', () => {
  expect(applyKeys({ code: 'Backquote' }, { code: 'KeyE', text: 'ê' })).toEqual(['type ê']);
});

test('Enter is a key even when it carries a control character', () => {
  expect(applyKeys({ code: 'Enter', text: '\r' })).toEqual(['down Enter', 'up Enter']);
});

test('Shift with an arrow selects', () => {
  expect(applyKeys({ code: 'ArrowLeft', mods: ['shift'], down: true })).toEqual(['down ShiftLeft', 'down ArrowLeft']);
});

test('a repeat presses only the key again', () => {
  const key: Partial<KeyMessage> = { code: 'Backspace', mods: ['ctrl'], down: true };
  expect(applyKeys(key, key)).toEqual(['down ControlLeft', 'down Backspace', 'down Backspace']);
});

test("lock keys leave the receiver's locks alone", () => {
  expect(applyKeys({ code: 'CapsLock' }, { code: 'NumLock' })).toEqual([]);
});

test("a keypad key without text navigates, whatever the receiver's Num Lock", () => {
  expect(applyKeys({ code: 'Numpad4' })).toEqual(['down ArrowLeft', 'up ArrowLeft']);
});

test('releaseAll leaves nothing held after any input', () => {
  const keyArbitrary = fc.record({
    code: fc.constantFrom('', 'KeyA', 'Enter', 'ShiftLeft', 'ControlLeft', 'AltRight', 'Numpad4', 'ArrowLeft'),
    text: fc.constantFrom('', 'a'),
    mods: fc.subarray(['shift', 'ctrl', 'alt', 'meta'] as KeyMessage['mods']),
    down: fc.constantFrom(true, false, undefined),
  });
  const buttonArbitrary = fc.record({ button: fc.constantFrom('left' as const, 'right' as const), down: fc.boolean() });
  fc.assert(
    fc.property(fc.array(fc.oneof(keyArbitrary, buttonArbitrary), { maxLength: 30 }), (steps) => {
      const injector = new FakeInputInjector();
      const input = new InjectedInput(injector);
      for (const step of steps) {
        if ('button' in step) input.setButton(step.button, step.down);
        else input.applyKey({ t: 'key', ...step });
      }
      input.releaseAll();
      expect([...injector.heldKeys, ...injector.heldButtons]).toEqual([]);
    }),
    { seed: 3, numRuns: 500 },
  );
});
