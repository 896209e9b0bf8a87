/** Cuts the app off from the server, as a lost signal would. The dev desk and other programs still get through. */
export function createCuttableNetwork(app, io) {
  let isCut = false;
  const isBlocked = (request) => isCut && request.headers.origin && !request.url.startsWith('/dev/');

  app.addHook('onRequest', (request, reply, next) => {
    if (!isBlocked(request)) return next();
    reply.hijack();
    request.raw.socket.destroy();
  });
  io.engine.use((request, response, next) =>
    next(isBlocked(request) ? new Error('The network is cut') : undefined),
  );

  return {
    isCut: () => isCut,
    setCut(cut) {
      isCut = cut;
      if (cut) io.sockets.sockets.forEach((socket) => socket.conn.close());
    },
  };
}
