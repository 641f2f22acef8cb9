import { registerHooks } from 'node:module';

/** Ways to break the real code as it loads, each of which the simulation must notice. */
export const SABOTAGES = {
  /** The mark with the latest time wins, where the most worrying should. */
  marks: ['core/src/emergency/marks.ts', 'WORRY[head.state] > WORRY[mark.state]', 'true'],
  /** Sign-outs are applied after all sign-ins, and not in door-time order. */
  stays: [
    'core/src/visits/stays.ts',
    'a.at - b.at ||',
    "Number('signOut' in a) - Number('signOut' in b) || a.at - b.at ||",
  ],
  /** A write leaves the queue whatever the server said of it. */
  queue: ['core/src/queue/round.ts', "byId.get(id)?.status === 'applied'", 'byId.has(id)'],
};

export function sabotage(name: string): void {
  if (!Object.hasOwn(SABOTAGES, name)) throw new Error(`Break one of: ${Object.keys(SABOTAGES).join(', ')}`);
  const [file, right, wrong] = SABOTAGES[name];
  registerHooks({
    load(url, context, next) {
      const loaded = next(url, context);
      if (!url.endsWith(file)) return loaded;
      const source = Buffer.from(loaded.source as Uint8Array).toString();
      if (!source.includes(right)) throw new Error(`${file} no longer holds "${right}"`);
      return { ...loaded, source: source.replace(right, wrong) };
    },
  });
}
