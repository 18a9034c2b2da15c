import { TransferSetup } from '../../support/transfer/transfer-setup';
import { declareTransferTests } from '../../support/transfer/transfer-tests';
import { startXvfb } from '../../support/xvfb';

let xvfb, setup;

beforeAll(async () => {
  xvfb = await startXvfb();
  setup = await TransferSetup.start({ display: xvfb.name });
});

afterAll(async () => {
  await setup?.stop();
  await xvfb.stop();
});

declareTransferTests(() => setup);
