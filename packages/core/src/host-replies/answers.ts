export const HOST_ANSWERS = ['onMyWay', 'fiveMinutes', 'cannotCome'] as const;
export type HostAnswer = (typeof HOST_ANSWERS)[number];

export const ANSWER_WORDS: Record<HostAnswer, string> = {
  onMyWay: 'On my way',
  fiveMinutes: 'Five minutes',
  cannotCome: "Can't come",
};

const lettersOf = (text: string) => text.toLowerCase().replace(/[^\p{L}\d]/gu, '');

/** The answer that a text gives by its number or its words, or null if it says anything else. */
export function readHostAnswer(text: string): HostAnswer | null {
  const said = lettersOf(text);
  return (
    HOST_ANSWERS.find((answer, index) => [`${index + 1}`, lettersOf(ANSWER_WORDS[answer])].includes(said)) ??
    null
  );
}
