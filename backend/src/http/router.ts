import type { RouteSpec } from '@student-social/contract/route';
import { routes, type ParsedInput, type RouteKey, type RouteReply, type Routes } from '@student-social/contract/routes';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context.ts';
import type { Account, Viewer } from '../sessions.ts';
import { authorise } from './credentials.ts';

interface ViewerByAccess {
  public: undefined;
  account: Account;
  student: Viewer;
  moderator: Viewer;
}

type Call<Key extends RouteKey> = ParsedInput<Key> & {
  viewer: ViewerByAccess[Routes[Key]['access']];
  request: FastifyRequest;
  reply: FastifyReply;
};

/** Gives a route of the contract its handler. Access, rate limit and schemas come from the contract. */
export type Router = <Key extends RouteKey>(key: Key, handler: (call: Call<Key>) => Promise<RouteReply<Key>>) => void;

function schemaFor(spec: RouteSpec, url: string): FastifySchema {
  return {
    summary: spec.summary,
    tags: [url.split('/')[1] ?? ''],
    security: spec.access === 'public' ? [] : [{ bearer: [] }],
    ...(spec.params && { params: spec.params }),
    ...(spec.query && { querystring: spec.query }),
    ...(spec.body && { body: spec.body }),
    response: spec.response ? { '2xx': spec.response } : { 204: z.undefined() },
  };
}

export function createRouter(app: FastifyInstance, ctx: Context): Router {
  app.decorateRequest('viewer', undefined);

  return (key, handler) => {
    const spec: RouteSpec = routes[key];
    const [method, url] = key.split(' ') as [string, string];

    app.route({
      method,
      url,
      schema: schemaFor(spec, url),
      // Before the body is read, so that a stranger cannot make us parse anything.
      async onRequest(request) {
        if (spec.access === 'public') {
          if (method !== 'GET') await ctx.limiter.consume('address', request.ip);
          return;
        }
        const viewer = await authorise(ctx, spec.access, request.headers);
        request.setDecorator('viewer', viewer);
        await ctx.limiter.consume(spec.rate ?? (method === 'GET' ? 'read' : 'write'), viewer.id);
      },
      async handler(request, reply) {
        const { params, query, body } = request;
        reply.code(spec.response ? (spec.status ?? 200) : 204);
        const call = { params, query, body, request, reply, viewer: request.getDecorator('viewer') };
        return handler(call as unknown as Call<typeof key>);
      },
    });
  };
}
