import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app';
import { createStores } from './src/create-stores';
import { createAndroidPlatform } from './src/platform/android/android-platform';
import { androidUiPlatform } from './src/platform/android/android-ui-platform';

// The stores live outside React: Android also runs this entry with no Activity, and they outlive every Activity.
const stores = createStores(createAndroidPlatform());

registerRootComponent(() => createElement(App, { stores, uiPlatform: androidUiPlatform }));
