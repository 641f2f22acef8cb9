import { type FastifyServerOptions, LogController } from 'fastify';
import type { Settings } from './settings.ts';

/** The only fields that may hold text. Ids are random, and say nothing without the database. */
const TEXT_FIELDS = new Set(['job', 'route', 'method', 'step', 'fact', 'accountId']);
/** What drivers and the system say of an error apart from its message. */
const ERROR_FIELDS = ['code', 'syscall', 'table', 'column', 'constraint', 'routine'] as const;
const FRAME = /^ +at (?:async )?(?:[\w$.<> [\]]+ \()?((?:file:\/\/|node:|\/)\S+:\d+:\d+)\)?$/gm;
/** Fastify quotes a request's address in some of its own messages, and a link's token is in the address. */
const PATH = /(?<!\/)\/(?!\/)\S+/g;

/** An error's message can quote a name, an address or a token, so only its kind and its places are kept. */
function describeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const details = ERROR_FIELDS.map((name) => [name, Reflect.get(error, name)]);
  return {
    type: error.constructor.name,
    ...Object.fromEntries(details.filter(([, value]) => /^[\w.-]+$/.test(value ?? ''))),
    stack: Array.from(error.stack?.matchAll(FRAME) ?? [], ([, place]) => place),
    ...(error.cause !== undefined && depth < 3 && { cause: describeError(error.cause, depth + 1) }),
  };
}

function cleanLine(first: unknown, second: unknown): [fields: object, message: string] {
  const given = first instanceof Error ? { err: first } : typeof first === 'object' ? { ...first } : {};
  const fields = Object.entries(given).flatMap(([name, value]: [string, unknown]) => {
    if (name === 'err') return [['error', describeError(value)]];
    return TEXT_FIELDS.has(name) || ['number', 'boolean'].includes(typeof value) ? [[name, value]] : [];
  });
  const message = typeof first === 'string' ? first : second;
  const quotesError = 'err' in given && given.err instanceof Error && message === given.err.message;
  return [
    Object.fromEntries(fields),
    typeof message !== 'string' || quotesError ? 'Error' : message.replace(PATH, '/…'),
  ];
}

/** JSON lines on standard error. Every line passes one filter, whoever writes it, so no caller need take care. */
export function logOptions({ logLevel }: Settings): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level: logLevel,
      // The console ignores a closed pipe and a full disk, neither of which must end the server.
      stream: { write: (line) => console.error(line.trimEnd()) },
      timestamp: () => `,"time":"${new Date().toISOString()}"`,
      formatters: { level: (level) => ({ level }) },
      hooks: {
        logMethod([first, second], write) {
          // The command says that itself, with the address that people use.
          if (typeof first === 'string' && first.startsWith('Server listening')) return;
          write.apply(this, cleanLine(first, second));
        },
      },
    },
  };
}
