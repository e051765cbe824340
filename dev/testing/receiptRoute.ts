/** Makes the fixture `server` accept the receipts of `FakeBilling`, and returns it. */
export function addReceiptRoute(server) {
  server.handlers['POST /entitlements/verify'] = ({ body }) => {
    server.premiumUntil = JSON.parse(body.receipt).expiresAt;
    return { premiumUntil: server.premiumUntil };
  };
  return server;
}
