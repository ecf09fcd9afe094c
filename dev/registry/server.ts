import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';

import { DEV_CREDENTIALS } from '../credentials';
import { answerRequest } from './api';
import { createDesk, type Desk } from './desk';
import { citizensPage, holdingPage } from './deskPage';
import type { Ledger } from './ledger';

/** The contract under `/v1`, the desk page under `/`, and its controls as JSON under `/desk`. */
export function registryApp(ledger: Ledger): Hono {
  const desk = createDesk(ledger);
  const operate = (control: string, input: unknown): unknown =>
    desk[control as keyof Desk](input as never);

  const app = new Hono();
  app.onError((error, c) =>
    'getResponse' in error ? error.getResponse() : c.text(error.message, 400)
  );

  app.all('/v1/:path{.+}', bearerAuth({ token: DEV_CREDENTIALS.registryApiKey }), async (c) => {
    const { status, body } = answerRequest(ledger, {
      path: c.req.param('path'),
      query: c.req.query(),
      knownVersion: c.req.header('if-none-match')?.replaceAll('"', ''),
      body: c.req.method === 'POST' ? await c.req.json<object>() : undefined,
    });
    return body ? Response.json(body, { status }) : new Response(null, { status });
  });

  app.get('/', (c) => c.html(citizensPage(ledger)));
  app.get('/holdings/:id', (c) => c.html(holdingPage(desk, c.req.param('id'))));

  app.post('/desk/:control', async (c) =>
    Response.json(operate(c.req.param('control'), await c.req.json()) ?? null)
  );
  app.post('/forms/:control', async (c) => {
    const { given, values, ...typed } = await c.req.parseBody<{ given: string; values?: string }>();
    operate(c.req.param('control'), {
      ...(JSON.parse(given) as object),
      ...(values && { values: JSON.parse(values) as object }),
      ...typed,
    });
    return c.redirect(c.req.header('referer') ?? '/', 303);
  });
  return app;
}
