import { spawn } from 'node:child_process';

/** Serves the dev project to a phone's development build and to a browser, pointed at the stand-in host. */
export function startExpo({ port, standInPort, options = [], stdio }) {
  const expoCli = require.resolve('expo/bin/cli');
  return spawn(process.execPath, [expoCli, 'start', __dirname, '--dev-client', '--port', String(port), ...options], {
    stdio,
    env: {
      // Nothing in development needs Expo's servers, or the download of a debugger shell.
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      NODE_ENV: 'development',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_STAND_IN_PORT: String(standInPort),
    },
  });
}
