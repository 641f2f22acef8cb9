import { mix, textOn } from '@visitor-sign/core/branding';

/** How much of a background picture may show through the brand's colour, from most to least. */
const SHOWINGS = [0.2, 0.1];

export interface Veil {
  colour: string;
  opacity: number;
  /** The ground that reads worst, which a picture of the text's own colour makes. Text is chosen against it. */
  worst: string;
}

/** The thinnest veil of the field's colour over which text keeps its contrast, whatever the picture. */
export function veilOf(colour: string): Veil {
  const text = textOn(colour);
  const showing = SHOWINGS.find((amount) => textOn(mix(colour, text, amount)) === text) ?? 0;
  return { colour, opacity: 1 - showing, worst: mix(colour, text, showing) };
}
