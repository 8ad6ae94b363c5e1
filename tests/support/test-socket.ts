import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { serverFrameSchema } from '@sorrel/contracts';
import WebSocket from 'ws';

import { waitUntil } from './wait-until';

/** Opens /ws without authenticating. Every frame that arrives must match the contract. */
export async function openSocket(serverUrl, headers = {}) {
  const webSocket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`, { headers });
  const frames = [];
  webSocket.on('message', (bytes) => frames.push(serverFrameSchema.parse(JSON.parse(bytes))));
  const closePromise = new Promise((resolve) => {
    webSocket.on('close', (code, reason) => resolve({ code, reason: reason.toString() }));
  });
  await once(webSocket, 'open');

  const sendFrame = (event, data = undefined) => webSocket.send(JSON.stringify({ event, data }));
  const listData = (event) =>
    frames.filter((frame) => frame.event === event).map(({ data }) => data);
  const waitForData = (event, isMatch = () => true) =>
    waitUntil(`a ${event} frame arrives`, () => listData(event).find(isMatch));

  return {
    webSocket,
    frames,
    sendFrame,
    listData,
    waitForData,
    waitForClose: () => closePromise,
    /** Returns the acknowledged message. */
    sendMessage(fields) {
      const data = { id: randomUUID(), ...fields };
      sendFrame('message.send', data);
      return waitForData('message.new', ({ id }) => id === data.id);
    },
    /** The server answers a ping after it has handled the socket's earlier frames. */
    async flushFrames() {
      const pongCount = listData('pong').length;
      sendFrame('ping');
      await waitUntil('a pong frame arrives', () => listData('pong').length > pongCount);
    },
  };
}

/** Sends the account's credentials and does not wait for the reply. */
export async function openAccountSocket(serverUrl, account) {
  const socket = await openSocket(serverUrl, account.token ? {} : account.headers);
  socket.sendFrame('session.authenticate', { token: account.token });
  return socket;
}

export async function connectSocket(serverUrl, account) {
  const socket = await openAccountSocket(serverUrl, account);
  await socket.waitForData('session.ready');
  return socket;
}
