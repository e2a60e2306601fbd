import swagger from '@fastify/swagger';
import fastify, {LogController, type LogLevel} from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {errorBodySchema} from '../src/models/apiError';
import {addAccountRoutes} from './account/routes';
import {addAssistantRoutes} from './assistant/routes';
import {addSignInRoutes, addSignOutRoutes} from './auth/routes';
import {requireSession} from './auth/sessions';
import type {Api, ServerContext} from './context';
import {handleError, HttpError} from './errors';
import {addExportRoutes} from './exports/routes';
import {addPremiumRoutes} from './premium/routes';
import {scheduleCleanup} from './database/cleanup';
import {addPullRoutes, addPushRoutes} from './sync/routes';
import {addMealRoutes} from './meals/routes';

/** Every route of these areas needs a session, and finds its owner in `request.account`. */
const SIGNED_IN_AREAS: ((api: Api, context: ServerContext) => unknown)[] = [
  addSignOutRoutes,
  addAccountRoutes,
  addPushRoutes,
  addPremiumRoutes,
  addExportRoutes,
  addMealRoutes,
  addAssistantRoutes,
];

const DEFAULT_BODY_LIMIT_BYTES = 65_536;
const REQUEST_TIMEOUT_MS = 60_000;

interface AppOptions {
  logLevel?: LogLevel;
  trustProxy?: string;
}

async function addOpenApi(api: Api): Promise<void> {
  api.addHook('onRoute', ({schema}) => {
    if (schema) {
      schema.response = {...(schema.response ?? {}), default: errorBodySchema};
    }
  });
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Daykeel API', version: '1'},
      components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
      security: [{token: []}],
    },
    transform: jsonSchemaTransform,
  });
  api.get('/openapi.json', {schema: {hide: true}}, () => api.swagger());
}

function addHealthRoute(api: Api, {pool}: ServerContext): void {
  const schema = {
    summary: 'Check that this instance reaches PostgreSQL',
    security: [],
    response: {200: z.object({status: z.literal('ok')})},
  };
  api.get('/health', {schema}, async () => {
    await pool.query('select 1');
    return {status: 'ok' as const};
  });
}

/** Closing the app finishes open requests, then closes the context's database pool. */
export async function createApp(
  context: ServerContext,
  {logLevel = 'silent', trustProxy}: AppOptions = {},
): Promise<Api> {
  const api = fastify({
    logger: {level: logLevel},
    // The default request log holds the client's address and the full URL.
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: trustProxy || false,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  // TypeScript checks each reply against its schema, so it is not parsed again.
  api.setSerializerCompiler(() => JSON.stringify);
  api.setErrorHandler(handleError);
  api.setNotFoundHandler(() => {
    throw new HttpError('notFound', 'No such route');
  });
  api.addHook('onSend', (_request, reply, _payload, done) => {
    reply.headers({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
    // A connection kept alive after its last response would delay shutdown.
    if (!api.server.listening) {
      reply.header('connection', 'close');
    }
    done();
  });
  api.addHook('onResponse', (request, reply, done) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
    done();
  });
  api.addHook('onClose', () => context.pool.end());
  scheduleCleanup(api, context);

  await addOpenApi(api);
  addHealthRoute(api, context);
  addSignInRoutes(api, context);
  addPullRoutes(api, context);
  for (const addRoutes of SIGNED_IN_AREAS) {
    await api.register(async scope => {
      requireSession(scope, context);
      await addRoutes(scope, context);
    });
  }
  return api;
}
