import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import { createApp, type AppDependencies } from "./app";
import {
  createQuotaService,
  type QuotaDependencies,
} from "./quota/quota-service";

const MAINTENANCE_INTERVAL_MS = 60_000;
const REQUEST_TIMEOUT_MS = 20_000;
const SHUTDOWN_TIMEOUT_MS = 8000;
const SHUTDOWN_POLL_INTERVAL_MS = 50;

export interface ServerOptions
  extends QuotaDependencies, Omit<AppDependencies, "quotaService"> {
  port: number;
  host: string | undefined;
}

export async function startServer(options: ServerOptions) {
  const { quotaStore, port, host } = options;
  const quotaService = createQuotaService(options);
  const app = createApp({ ...options, quotaService });
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    getRequestListener(app.fetch),
  );
  await once(server.listen(port, host), "listening");

  void quotaService.runMaintenance();
  const maintenanceTimer = setInterval(
    quotaService.runMaintenance,
    MAINTENANCE_INTERVAL_MS,
  );

  return {
    port: (server.address() as AddressInfo).port,

    /** Finishes the requests in flight, applies pending refunds and closes the store. */
    async close(): Promise<void> {
      clearInterval(maintenanceTimer);
      // server.close() leaves open the keep-alive connections that become idle later.
      const idleTimer = setInterval(
        () => server.closeIdleConnections(),
        SHUTDOWN_POLL_INTERVAL_MS,
      );
      const deadlineTimer = setTimeout(
        () => server.closeAllConnections(),
        SHUTDOWN_TIMEOUT_MS,
      );
      await once(server.close(), "close");
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
      await quotaService.runMaintenance();
      await quotaStore.close();
    },
  };
}
