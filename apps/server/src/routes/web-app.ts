import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Refusal } from '@consumer-safety/core/api/refusal';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';

// react-native-web writes its styles into the page, and the barcode reader is WebAssembly.
const POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "connect-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const HASHED = /[.-][0-9a-f]{32}\./;

export async function addWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });

  function send(reply: FastifyReply, file: string): FastifyReply {
    return reply
      .header('cache-control', HASHED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache')
      .header('content-security-policy', POLICY)
      .header('permissions-policy', 'camera=(self), geolocation=(), microphone=()')
      .header('cross-origin-opener-policy', 'same-origin')
      .sendFile(file);
  }

  for (const path of ['/', '/app']) app.get(path, (_request, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
    const file = request.params['*'];
    const isFile = /^(?:_expo|assets|icons)\//.test(file) || /^[^/]+\.\w+$/.test(file);
    if (isFile) return send(reply, file);
    if (!existsSync(join(webDir, 'index.html'))) {
      throw new Refusal(404, 'web_app_not_built', 'The web app is not built. Run: npm run build');
    }
    return send(reply, 'index.html');
  });
}
