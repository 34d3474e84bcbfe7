import { v4 as uuid } from 'uuid';

/** A PushService whose messages come over a socket from the stand-in server. */
export function createLocalPush({ host, ports, isAllowed = () => true }) {
  const token = uuid();
  const handlers = new Set();
  let socket;

  return {
    async register() {
      if (!isAllowed()) return null;
      if (!socket || socket.readyState > WebSocket.OPEN) {
        socket = new WebSocket(`ws://${host}:${ports.standIns}`, token);
        socket.onmessage = ({ data }) =>
          handlers.forEach(handle =>
            handle({ ...JSON.parse(data), tapped: false }),
          );
      }
      return token;
    },
    unregister: async () => socket?.close(),
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
