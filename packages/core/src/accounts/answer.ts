import { nameWords } from '../names/index.ts';

/** Nobody remembers years later how they spelt an answer, so case, accents, punctuation and spaces do not count. */
export const foldAnswer = (answer: string): string => nameWords(answer).join('');
