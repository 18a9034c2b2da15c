/** Properties of everything that the phone reads: a PC's messages and its own stored data. */
import { inputMessageSchemas } from '@pc-mouse-control/protocol/messages/input';
import { messageSchema } from '@pc-mouse-control/protocol/messages/message';
import { createSchemaArbitrary, unusualString } from '@pc-mouse-control/protocol/testing/schema-arbitrary';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setImmediate as waitForEventLoop } from 'node:timers/promises';
import { MemoryPhone, startConnectedPhone } from '../dev/fakes/memory-phone';

const USER_ACTIONS = {
  requestView: ({ remoteView }) => remoteView.requestControl(),
  stopView: ({ remoteView }) => remoteView.stopView(),
  paste: ({ control }) => control.pastePcClipboard(),
  sendFile: ({ transfers }) => transfers.pickAndSendFiles(),
};

test('no messages of a PC end the session, start a view unasked, or leave anything held or running', async () => {
  const message = createSchemaArbitrary(messageSchema);
  const commonMessage = fc.constantFrom({ t: 'edgeEnter', x: 0.5, y: 0.5 }, { t: 'viewApproved' });
  const inputMessage = fc.oneof(...inputMessageSchemas.map(createSchemaArbitrary));
  const step = fc.oneof(
    { arbitrary: fc.record({ channel: fc.constant('sessionChannel'), message: inputMessage }), weight: 12 },
    { arbitrary: fc.record({ channel: fc.constantFrom('sessionChannel', 'fileChannel'), message }), weight: 12 },
    fc.record({ channel: fc.constant('sessionChannel'), message: commonMessage }),
    fc.record({ channel: fc.constantFrom('sessionChannel', 'fileChannel'), bytes: fc.uint8Array() }),
    fc.record({ action: fc.constantFrom(...Object.keys(USER_ACTIONS)) }),
    fc.record({ delayMs: fc.nat(1_500) }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 150, size: 'max' }), async (steps) => {
      const phone = await startConnectedPhone({ hasInputConnection: steps.length % 2 === 0 });
      const { stores, scheduler } = phone;
      const { accessibility, textField } = phone.platform;
      textField.focus();
      phone.pcSession.setControlPings(true);
      for (const { channel, message, bytes, action, delayMs = 0 } of steps) {
        const mayView = ['pending', 'approved'].includes(stores.remoteView.approval);
        if (message !== undefined) phone.pcLink[channel].socket.sendText(JSON.stringify(message));
        if (bytes !== undefined) phone.pcLink[channel].socket.sendBinary(bytes);
        if (action !== undefined) await USER_ACTIONS[action](stores);
        await scheduler.advanceTimeAsync(delayMs);
        if (!mayView) expect(stores.remoteView.isViewing).toBe(false);
      }
      expect(stores.session.isConnected).toBe(true);

      stores.session.disconnect();
      await phone.advanceTime(5_000);
      const heldState = { cursor: null, isFingerDown: false, isSoftKeyboardHidden: false, contractViolations: [] };
      expect(accessibility).toMatchObject(heldState);
      await phone.restart();
      expect(phone.stores.storage.loadState).toBe('ready');
      await phone.stores.dispose();
      await waitForEventLoop();
      expect([scheduler.pendingTimeoutCount, phone.platform.fileSystem.openStreamCount]).toEqual([0, 0]);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('any value in any stored column loads or is reported, and costs no pairing', async () => {
  const databaseBytes = readFileSync(path.join(__dirname, 'storage/fixtures/schema-version-1.sqlite'));
  const table = fc.constantFrom('settings', 'paired_pcs', 'transfers');
  const value = fc.oneof(unusualString, fc.json(), fc.double({ noNaN: true }), fc.integer());
  await fc.assert(
    fc.asyncProperty(table, fc.nat(), value, async (table, columnIndex, value) => {
      const phone = new MemoryPhone({ databaseBytes: Uint8Array.from(databaseBytes) });
      const { database } = phone.platform;
      await phone.stores.dispose();
      const columns = await database.execute(`PRAGMA table_info(${table})`);
      const { name } = columns[columnIndex % columns.length];
      await database.execute(`UPDATE OR IGNORE ${table} SET ${name} = ?`, [value]);

      await phone.restart();

      expect(table === 'paired_pcs' ? ['ready', 'failed'] : ['ready']).toContain(phone.stores.storage.loadState);
      expect(await database.execute('SELECT id FROM paired_pcs')).toHaveLength(1);
      await phone.stores.dispose();
    }),
    { seed: 1, numRuns: 100 },
  );
});
