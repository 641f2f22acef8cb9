/** What a printer can print on, in its own dots. */
export interface Paper {
  dpi: number;
  across: number;
  /** The length of a badge, and on `precut` paper of everything. */
  along: number;
  precut: boolean;
}

/** How a Brother job names its roll, and the pin of a 720-pin head at which the paper starts. */
export interface BrotherMedia {
  widthMm: number;
  /** 0 for continuous tape. */
  lengthMm: number;
  offset: number;
  twoColour?: true;
  /** Drivers disagree on this roll's length, so the printer is not asked to check it. */
  lengthUnsure?: true;
}

const tape = (across: number, along: number, media: Omit<BrotherMedia, 'lengthMm'>) => ({
  across,
  along,
  precut: false,
  media: { ...media, lengthMm: 0 },
});

/** In dots at 300 dpi. */
export const BROTHER_ROLLS = {
  '62': tape(696, 1040, { widthMm: 62, offset: 12 }),
  '62-red': tape(696, 1040, { widthMm: 62, offset: 12, twoColour: true }),
  '54': tape(590, 944, { widthMm: 54, offset: 0 }),
  '102': tape(1164, 776, { widthMm: 102, offset: 12 }),
  '62x100': { across: 696, along: 1109, precut: true, media: { widthMm: 62, lengthMm: 100, offset: 12 } },
  '60x86': {
    across: 672,
    along: 902,
    precut: true,
    media: { widthMm: 60, lengthMm: 86, offset: 24, lengthUnsure: true },
  },
} satisfies Record<string, Omit<Paper, 'dpi'> & { media: BrotherMedia }>;

const inches = (across: number, along: number) => (dpi: number) => ({
  across: Math.floor((across * dpi) / 8) * 8,
  // Short of the gap, since labels wander.
  along: Math.floor((along - 0.06) * dpi),
  precut: true,
});
const receipt = (across: number) => () => ({ across, along: across * 1.5, precut: false });

const OTHER_ROLLS = {
  '4x3in': inches(4, 3),
  '4x2in': inches(4, 2),
  '3x2in': inches(3, 2),
  '2.25x4in': inches(2.25, 4),
  '80': receipt(576),
  '80-narrow': receipt(512),
  '58': receipt(384),
};

export type BrotherRoll = keyof typeof BROTHER_ROLLS;
export type Roll = BrotherRoll | keyof typeof OTHER_ROLLS;
export const ROLLS = [...Object.keys(BROTHER_ROLLS), ...Object.keys(OTHER_ROLLS)] as [Roll, ...Roll[]];

export interface ModelFacts {
  /** Null where the system's print dialog does the printing. */
  language: 'brother' | 'zpl' | 'escpos' | null;
  dpi: number;
  /** The usual one first. */
  rolls: [Roll, ...Roll[]];
}

const ql800: ModelFacts = { language: 'brother', dpi: 300, rolls: ['62', '62-red', '54', '62x100', '60x86'] };
const labels: ModelFacts['rolls'] = ['4x3in', '4x2in', '3x2in', '2.25x4in'];

export const MODELS = {
  'ql-810w': ql800,
  'ql-820nwb': ql800,
  'ql-1110nwb': { language: 'brother', dpi: 300, rolls: ['62', '54', '102', '62x100', '60x86'] },
  'zebra-203': { language: 'zpl', dpi: 203, rolls: labels },
  'zebra-300': { language: 'zpl', dpi: 300, rolls: labels },
  escpos: { language: 'escpos', dpi: 203, rolls: ['80', '80-narrow', '58'] },
  dialog: { language: null, dpi: 300, rolls: ['62', '54', '62x100', ...labels] },
} satisfies Record<string, ModelFacts>;

export type Model = keyof typeof MODELS;
export const MODEL_NAMES = Object.keys(MODELS) as [Model, ...Model[]];

export const isBrotherRoll = (roll: Roll): roll is BrotherRoll => roll in BROTHER_ROLLS;

/** The chosen roll if the model takes it, and else its usual one. */
export function rollFor(model: Model, chosen: Roll | null | undefined): Roll {
  const { rolls }: ModelFacts = MODELS[model];
  return rolls.find((roll) => roll === chosen) ?? rolls[0];
}

export function paperOf({ model, roll }: { model: Model; roll: Roll }): Paper {
  const { dpi } = MODELS[model];
  const { across, along, precut } = isBrotherRoll(roll) ? BROTHER_ROLLS[roll] : OTHER_ROLLS[roll](dpi);
  return { dpi, across, along, precut };
}
