import { reduceFlow, startFlow } from '../flow/index.ts';
import { converse, follow, startTalk } from '../voice/index.ts';

export const HOSTS = [
  { id: 'lee', name: 'Hana Lee' },
  { id: 'li', name: 'Hana Li' },
];

/** A flow and its talk, driven as the app drives them. */
export class Conversation {
  flow;
  talk;

  constructor(forms, recognises = false) {
    this.flow = startFlow({ forms, country: 'GB', channel: 'voice', recognises });
    this.talk = startTalk(this.flow, null);
  }

  get draft() {
    return this.flow.visitor.draft;
  }

  get asked() {
    return this.talk.topic.path ?? this.talk.topic.kind;
  }

  /** On the flow's own screens. */
  tap(event) {
    if (event) this.flow = reduceFlow(this.flow, event, { language: 'en', newId: () => 'visit' });
    this.talk = follow(this.talk, this.flow);
    return this;
  }

  do(event) {
    const move = converse(this.talk, this.flow, event, {
      findHost: (id) => HOSTS.find((host) => host.id === id),
    });
    this.talk = move.talk;
    return this.tap(move.send);
  }

  /** A list is what the recogniser could not choose between, and null is nothing understood. */
  say(...answers) {
    for (const value of answers) {
      if (value === null) this.do({ kind: 'heard', result: { kind: 'nothing' } });
      else if (Array.isArray(value)) this.do({ kind: 'heard', result: { kind: 'choices', values: value } });
      else if (['back', 'repeat', 'skip'].includes(value))
        this.do({ kind: 'heard', result: { kind: 'command', command: value } });
      else this.do({ kind: 'heard', result: { kind: 'proposal', value } });
    }
    return this;
  }
}
