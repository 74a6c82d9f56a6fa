import { DEV_ENTRY_DIRECTORY, EXPO_ENVIRONMENT } from "./expo-cli";
import { APP_PORT, runWithBackend } from "./local-servers";

await runWithBackend([
  {
    command: `expo start --go --port ${APP_PORT}`,
    cwd: DEV_ENTRY_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, ...process.env },
  },
]);
