/** The production API of this test file, with the members of `startTestServer`'s result. */
export const server = {};

/** Starts `server` in a child process, on its own database. Call it at the top of a test file. */
export function setUpServer() {
  beforeAll(async () => {
    Object.assign(server, await globalThis.startTestServer());
  });
  afterAll(() => server.stop?.());
}
