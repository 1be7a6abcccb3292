import { concurrently } from 'concurrently';

const PORT = process.env.PORT ?? '8000';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8081';

console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);

const { result } = concurrently(
  [
    { command: 'npm run --silent dev:server' },
    {
      command: `expo start dev --port ${PREVIEW_PORT} ${process.argv.slice(2).join(' ')}`,
      // Offline mode needs no Expo account and no internet connection.
      env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_PORT: PORT },
    },
  ],
  // Raw output keeps the terminal attached, which Expo needs to print its QR code.
  { raw: true, killOthersOn: ['failure', 'success'] },
);
result.catch(() => process.exit(1));
