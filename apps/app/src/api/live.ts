import { CLOSE_UNAUTHORISED } from '@visitor-sign/core/live';
import { getServerAddress } from '@/platform/server-address';

/** Every change to `live` may follow a gap, so whatever was loaded before it must be loaded again. */
export type LiveStatus = 'connecting' | 'live' | 'stale' | 'refused';

export type LiveOptions<Event> = {
  token: string;
  onEvent: (event: Event) => void;
  onStatus: (status: LiveStatus) => void;
  /** Called for every message, pings included, which also come while a kiosk waits its turn to be `live`. */
  onHeard?: () => void;
};

const HANDSHAKE_MS = 10_000;
/** The server pings every 20 seconds. A pulled cable closes nothing, so silence is the only sign. */
const SILENCE_MS = 30_000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 8000;

function parse(data: unknown) {
  try {
    return JSON.parse(String(data));
  } catch {
    return undefined;
  }
}

/** Follows the server's events until it is closed or the credential is refused. */
export function openLive<Event>({ token, onEvent, onStatus, onHeard }: LiveOptions<Event>): {
  close: () => void;
} {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let status: LiveStatus | undefined;
  let failures = 0;

  function report(next: LiveStatus) {
    if (next === status) return;
    status = next;
    onStatus(next);
  }

  function after(ms: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function close() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function retry() {
    close();
    const ceiling = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
    after(ceiling * (0.5 + Math.random() / 2), connect);
    report('stale');
  }

  function receive({ data }: MessageEvent) {
    after(SILENCE_MS, retry);
    onHeard?.();
    const message = parse(data);
    if (message?.type === 'ready') {
      failures = 0;
      report('live');
    } else if (message && message.type !== 'ping') {
      onEvent(message);
    }
  }

  function connect() {
    try {
      socket = new WebSocket(`${getServerAddress().replace(/^http/, 'ws')}/live`);
    } catch {
      return retry();
    }
    after(HANDSHAKE_MS, retry);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = receive;
    socket.onclose = ({ code }) => {
      if (code !== CLOSE_UNAUTHORISED) return retry();
      close();
      report('refused');
    };
  }

  report('connecting');
  connect();
  return { close };
}
