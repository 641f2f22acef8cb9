import type { LabelPicture } from '@visitor-sign/core/printing';
import { asText } from './pass-page';
import { printPage } from './print';

const POINTS_PER_INCH = 72;

/** Opens the system's print dialog on a page that is just the label's size. */
export function printPicture(title: string, { uri, width, height, dpi }: LabelPicture): Promise<void> {
  const [across, down] = [width, height].map((dots) => `${(dots / dpi).toFixed(3)}in`);
  return printPage(
    title,
    `<!doctype html><meta charset="utf-8"><title>${asText(title)}</title>
<style>@page{size:${across} ${down};margin:0}body{margin:0}</style>
<img src="${asText(uri)}" alt="" style="display:block;width:${across};max-height:100vh;object-fit:contain">`,
    { width: (width / dpi) * POINTS_PER_INCH, height: (height / dpi) * POINTS_PER_INCH },
  );
}
