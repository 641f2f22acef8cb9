import { setupServer } from 'msw/node';

/** The server's address in tests. msw answers before anything reaches the network. */
export const SERVER = 'http://127.0.0.1:4000';

/** Starts each test with no handlers. A request that has none fails as if the server were down. */
export const server = setupServer();
