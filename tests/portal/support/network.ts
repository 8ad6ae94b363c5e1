/** Opens `path` and returns the page's socket once it receives change events. */
export async function openWithLiveUpdates(page, path) {
  const socketPromise = page.waitForEvent('websocket').then(async (socket) => {
    await socket.waitForEvent('framereceived', ({ payload }) => payload.includes('session.ready'));
    return socket;
  });
  await page.goto(path);
  return socketPromise;
}

/** The server handles the next matching request, but the page sees a network error. */
export async function dropNextResponse(page, urlPattern) {
  await page.route(
    urlPattern,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
