import { networkInterfaces } from 'node:os';

import { startStandInHost } from './host';
import { startExpo } from './startExpo';

const APP_PORT = Number(process.env.PORT ?? 8081);
const STAND_IN_PORT = APP_PORT + 1;

const findLanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';

async function startDevelopment() {
  const host = await startStandInHost({ port: STAND_IN_PORT, hostname: '0.0.0.0' });
  console.log(`
Nityadeep
  Browser preview  http://localhost:${APP_PORT}  (use a phone-sized window)
  Phone            open the development build and enter http://${findLanAddress()}:${APP_PORT}
  Stand-in host    ${host.url}/catalog/manifest.json
`);
  const expo = startExpo({ port: APP_PORT, standInPort: host.port, stdio: 'inherit' });
  ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, () => expo.kill(signal)));
  expo.on('exit', (exitCode) => host.close().then(() => process.exit(exitCode ?? 0)));
}

startDevelopment().catch((error) => {
  console.error(error.code === 'EADDRINUSE' ? `Port ${error.port} is in use; set PORT to another value.` : error);
  process.exit(1);
});
