/** Runs the dev backend and Expo together. `--phone` makes both reachable on the local network. */
import os from 'node:os';
import { fileURLToPath } from 'node:url';
import concurrently from 'concurrently';
import QRCode from 'qrcode';
import { EXPO_ENVIRONMENT } from './expoEnvironment.js';

const { PORT = '4000', APP_PORT = '8081' } = process.env;
const isForPhone = process.argv.includes('--phone');

const getLanAddress = () => {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress) throw new Error('No IPv4 network interface is up, so a phone cannot connect.');
  return lanAddress.address;
};

const host = isForPhone ? getLanAddress() : '127.0.0.1';
const apiUrl = `http://${host}:${PORT}`;

if (isForPhone) {
  const projectUrl = `exp://${host}:${APP_PORT}`;
  console.log(await QRCode.toString(projectUrl, { type: 'terminal', small: true }));
  console.log(`Scan with a phone on the same network: ${projectUrl}`);
}

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'node backend/main.js',
      env: {
        PORT,
        HOST: isForPhone ? '0.0.0.0' : host,
        PUBLIC_URL: apiUrl,
        APP_LINK_PREFIX: isForPhone
          ? `exp://${host}:${APP_PORT}/--/`
          : `http://localhost:${APP_PORT}/`,
        APP_URL: `http://localhost:${APP_PORT}`,
      },
    },
    {
      name: 'app',
      command: `expo start --port ${APP_PORT} ${isForPhone ? '--lan' : '--localhost'}`,
      env: { EXPO_PUBLIC_API_URL: apiUrl, ...EXPO_ENVIRONMENT },
    },
  ],
  { cwd: fileURLToPath(new URL('.', import.meta.url)), killOthersOn: ['failure', 'success'] },
);

// concurrently has already printed which command failed.
await result.catch(() => process.exit(1));
