import type { Scenario } from './scenario';

export const onboardingScenarios: Scenario[] = [
  { name: 'onboarding', isFirstLaunch: true, expectedTexts: ['companion must be running', 'Wi-Fi connected'] },
  {
    name: 'onboarding-no-wifi',
    isFirstLaunch: true,
    run: async ({ platform }) => platform.networkMonitor.setState({ localHosts: [] }),
    expectedTexts: ['Not on Wi-Fi'],
  },
  {
    name: 'onboarding-get-pc-app',
    isFirstLaunch: true,
    run: (_phone, user) => user.press(/Get the PC app/),
    expectedTexts: ['npm start'],
  },
  {
    name: 'startup-loading',
    async run({ platform, stores }) {
      platform.database.execute = () => new Promise(() => undefined);
      void stores.storage.load();
    },
    expectedTexts: ['Starting…'],
  },
  {
    name: 'startup-unreadable-data',
    async run({ platform, stores }) {
      platform.database.failure = new Error('disk I/O error');
      await stores.storage.load();
    },
    expectedTexts: ['Your data couldn’t be opened', 'Try again'],
  },
  {
    name: 'startup-newer-data',
    async run({ platform, stores }) {
      await platform.database.execute('PRAGMA user_version = 9999');
      await stores.storage.load();
    },
    expectedTexts: ['Update this app'],
  },
];
