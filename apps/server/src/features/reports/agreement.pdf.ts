import {
  type Block,
  COLOURS,
  gap,
  type Letterhead,
  MARGIN,
  type Paged,
  Sheets,
  STYLES,
} from '../../adapters/pdf/sheets.ts';
import type { StoredSignature } from '../visits/index.ts';

const DIAGRAM_HEIGHT = 280;
const SIGNATURE = { width: 260, height: 90 };

export interface SignedCopy {
  title: string;
  body: string;
  language: string;
  diagram: Uint8Array | null;
  signature: StoredSignature | null;
  /** Who agreed, when and where, a line each. */
  facts: string[];
}

function signatureBlocks(sheets: Sheets, signature: StoredSignature): Block[] {
  if ('text' in signature) return sheets.text(signature.text, { ...STYLES.body, size: 22 });
  const scale = Math.min(SIGNATURE.width / signature.width, SIGNATURE.height / signature.height);
  function draw(top: number, path: string) {
    const pen = sheets.pdf.save().translate(MARGIN, top).scale(scale);
    pen
      .path(path)
      .lineWidth(1.2 / scale)
      .lineCap('round')
      .lineJoin('round')
      .stroke(COLOURS.ink)
      .restore();
  }
  return [{ height: SIGNATURE.height, draw: (top) => draw(top, signature.path) }];
}

/** As one block, so that the signature is never parted from the name. */
function together(blocks: Block[]): Block {
  return {
    height: blocks.reduce((sum, { height }) => sum + height, 0),
    draw(top) {
      let next = top;
      for (const block of blocks) {
        block.draw(next);
        next += block.height;
      }
    },
  };
}

export function agreementPdf(letterhead: Letterhead, copy: SignedCopy): Paged {
  const { title, body, language, diagram, signature, facts } = copy;
  const sheets = new Sheets({ title, letterhead, language, layout: 'portrait' });
  const picture = (bytes: Uint8Array): Block => ({
    height: DIAGRAM_HEIGHT + 12,
    draw: (top) =>
      sheets.pdf.image(Buffer.from(bytes), MARGIN, top + 12, { fit: [sheets.width, DIAGRAM_HEIGHT] }),
  });
  return sheets.paginate([
    gap(8),
    ...sheets.text(body, STYLES.body),
    ...(diagram ? [picture(diagram)] : []),
    together([
      gap(28),
      ...(signature ? signatureBlocks(sheets, signature) : []),
      { height: 8, draw: (top) => sheets.fill(COLOURS.muted, MARGIN, top, SIGNATURE.width, 0.5) },
      ...facts.flatMap((fact, index) => sheets.text(fact, index === 0 ? STYLES.heading : STYLES.note)),
    ]),
  ]);
}
