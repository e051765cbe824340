import { FixtureError } from '../fixtureApi/FixtureServer';

/** Makes the fixture `server` accept the receipts of `FakeBilling`, and returns it. */
export function addReceiptRoute(server) {
  server.handlers['POST /entitlements/verify'] = ({ body }) => {
    server.premiumUntil = JSON.parse(body.receipt).expiresAt;
    return { premiumUntil: server.premiumUntil };
  };
  return server;
}

/** Makes `route` answer with an error. Returns a function that restores its handler. */
export function failRoute(server, route, status = 503, code = 'service_unavailable') {
  const handler = server.handlers[route];
  server.handlers[route] = () => Promise.reject(new FixtureError(status, code));
  return () => void (server.handlers[route] = handler);
}

/** Leaves every request to `route` pending. */
export function stallRoute(server, route) {
  server.handlers[route] = () => new Promise(() => {});
}
