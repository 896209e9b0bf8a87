import { EventEmitter } from 'node:events';

/** Stands in for a Socket.IO client. A test plays the server with `emit`, and reads what the app `sent`. */
export function createMemorySocket() {
  const socket = Object.assign(new EventEmitter(), {
    connected: false,
    active: true,
    sent: [],
    connect() {
      socket.connected = true;
      socket.emit('connect');
      return socket;
    },
    disconnect() {
      socket.connected = false;
      return socket;
    },
    timeout: () => socket,
    async emitWithAck(event, payload) {
      socket.sent.push({ event, payload });
      return { ok: true };
    },
  });
  return socket;
}
