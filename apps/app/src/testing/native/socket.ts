/** Stands in for `WebSocket`. A test plays the server on the newest one. */
export class FakeSocket {
  static all: FakeSocket[] = [];
  static get latest() {
    return FakeSocket.all[FakeSocket.all.length - 1] as FakeSocket;
  }

  url: string;
  sent: unknown[] = [];
  closed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(url: string) {
    this.url = url;
    FakeSocket.all.push(this);
  }
  send(text: string) {
    this.sent.push(JSON.parse(text));
  }
  close() {
    this.closed = true;
  }

  accept() {
    this.onopen?.();
    this.emit({ type: 'ready' });
  }
  emit(event: unknown) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
  drop(code = 1006) {
    this.onclose?.({ code });
  }
}
