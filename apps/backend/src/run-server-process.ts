import { pino, type Logger } from "pino";
import { startServer, type ServerOptions } from "./start-server";

/** Serves until SIGINT or SIGTERM. A failure to start is logged and sets exit code 1. */
export async function runServerProcess(
  createOptions: (logger: Logger) => Promise<Omit<ServerOptions, "logger">>,
): Promise<void> {
  const logger = pino({ base: null });
  try {
    const server = await startServer({
      ...(await createOptions(logger)),
      logger,
    });
    // The listeners stay registered: under npm, Ctrl+C delivers SIGINT twice.
    const shutdownSignal = new Promise((resolve) => {
      process.on("SIGINT", resolve).on("SIGTERM", resolve);
    });
    logger.info({ port: server.port }, "Guide server listening");
    logger.info({ signal: await shutdownSignal }, "Guide server stopping");
    await server.close();
  } catch (error) {
    logger.fatal(error);
    process.exitCode = 1;
  }
}
