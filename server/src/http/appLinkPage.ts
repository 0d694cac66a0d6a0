/** The web page behind a shared link. It passes the code on to the app. */
import { joinCode } from '@runback/core/api/people';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

interface AppLink {
  /** The first part of both the web address and the app's. */
  path: string;
  heading: string;
  /** Where in the app the code can be typed. */
  place: string;
}

function page({ path, heading, place }: AppLink, code: string): string {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${heading}</title>
<style>
  body { margin: 20vh auto; max-width: 22rem; padding: 24px; text-align: center; }
  body { background: #08090e; color: #f3f4f8; font: 17px/1.5 system-ui, sans-serif; }
  a { display: block; padding: 16px; border-radius: 16px; font-weight: 600; text-decoration: none; }
  a { background: #c9f53a; color: #08090e; }
  code { font-size: 31px; letter-spacing: 0.15em; }
</style>
<h1>${heading}</h1>
<a href="runback://${path}/${code}">Open Runback</a>
<p>New here? Install Runback, then enter this code under ${place}.</p>
<code>${code}</code>
</html>`;
}

export function serveAppLink(app: FastifyInstance, link: AppLink): void {
  app.get<{ Params: { code: string } }>(
    `/${link.path}/:code`,
    { schema: { hide: true, params: z.object({ code: joinCode }) } },
    (request, reply) => reply.type('text/html; charset=utf-8').send(page(link, request.params.code)),
  );
}
