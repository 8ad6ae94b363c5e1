import http from 'node:http';

import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { tsImport } from 'tsx/esm/api';
import { WebSocket } from 'ws';

// A long render blocks the event loop, and a pooled socket may have been closed meanwhile.
http.globalAgent = new http.Agent({ keepAlive: false });

let testServerModule;

/** Provides the Node code that cannot load inside the React Native sandbox. */
export default class TestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.NodeWebSocket = WebSocket;
    this.global.startTestServer = async () => {
      testServerModule ??= await tsImport('../../support/test-server.ts', import.meta.url);
      return testServerModule.startTestServer();
    };
    this.global.launchChromium = async () => {
      const { chromium } = await import('@playwright/test');
      const { findChromium } = await tsImport('../../../dev/find-chromium.ts', import.meta.url);
      return chromium.launch({ executablePath: findChromium() });
    };
  }
}
