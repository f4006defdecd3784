const { test: base, expect } = require('@playwright/test');

/** Lists what must never happen in any test, and stops outside requests from leaving. */
async function watchForFaults(context, baseURL) {
  const faults = [];
  const isOutside = url => url.host !== new URL(baseURL).host;

  await context.route(isOutside, route => {
    faults.push(`Request to ${route.request().url()}`);
    return route.abort();
  });
  await context.routeWebSocket(isOutside, socket => {
    faults.push(`Socket to ${socket.url()}`);
    return socket.close();
  });
  context.on('weberror', uncaught => {
    faults.push(`Page error: ${uncaught.error().stack || uncaught.error()}`);
  });
  context.on('console', message => {
    if (message.type() === 'error') {
      faults.push(`Console error: ${message.text()}`);
    }
  });
  return faults;
}

const test = base.extend({
  faults: [
    async ({ context, baseURL }, runTest) => {
      const faults = await watchForFaults(context, baseURL);
      await runTest(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

module.exports = { test, expect };
