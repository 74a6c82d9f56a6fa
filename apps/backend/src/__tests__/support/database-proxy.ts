import { once } from "node:events";
import { connect, createServer } from "node:net";
import { Client } from "pg";
import { onTestFinished } from "vitest";

/** A TCP proxy in front of the test database that injects network faults. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith("/")
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set();
  const stalledSockets = new Set();
  let fault = null;

  const server = createServer((socket) => {
    if (fault === "down") return socket.destroy();
    if (fault === "stalled") stalledSockets.add(socket);
    sockets.add(socket);
    const upstream = connect(target);
    const destroyBoth = () =>
      [socket, upstream].forEach((end) => end.destroy());
    socket.on("error", destroyBoth).on("close", destroyBoth);
    upstream.on("error", destroyBoth).on("close", destroyBoth);
    socket.on("data", (data) => {
      if (!stalledSockets.has(socket)) upstream.write(data);
    });
    upstream.on("data", (data) => {
      if (fault === "commit" && data.includes("COMMIT")) destroyBoth();
      else socket.write(data);
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function dropConnections() {
    fault = "down";
    sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(() => {
    dropConnections();
    server.close();
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.searchParams.set("host", "127.0.0.1");
  proxyUrl.searchParams.set("port", server.address().port);
  return {
    databaseUrl: proxyUrl.href,
    dropConnections,
    /** Stalled connections never respond again, as after a failover. */
    stallConnections() {
      fault = "stalled";
      sockets.forEach((socket) => stalledSockets.add(socket));
    },
    dropCommitAcknowledgements: () => (fault = "commit"),
    clearFault: () => (fault = null),
  };
}
