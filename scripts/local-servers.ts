import concurrently, { type ConcurrentlyCommandInput } from "concurrently";

export const APP_PORT = Number(process.env.PORT ?? 8081);

// The app's dev entry looks for the backend on the port after its own.
const BACKEND_PORT = APP_PORT + 1;

/** Runs the backend's dev entry beside `appCommands`. When one stops, or on Ctrl-C, all of them do. */
export async function runWithBackend(
  appCommands: ConcurrentlyCommandInput[],
): Promise<never> {
  console.log(
    [
      "",
      `Valinch:                  http://localhost:${APP_PORT}`,
      `With a sample collection: http://localhost:${APP_PORT}/?sample`,
      `Guide backend:            port ${BACKEND_PORT}`,
      "",
    ].join("\n"),
  );
  const backendCommand = {
    command: "tsx apps/backend/dev/index.ts",
    env: { PORT: BACKEND_PORT },
  };
  const { result } = concurrently([backendCommand, ...appCommands], {
    raw: true,
    killOthersOn: ["failure", "success"],
    successCondition: "first",
  });
  const exitCode = await result.then(
    () => 0,
    () => 1,
  );
  return process.exit(exitCode);
}
