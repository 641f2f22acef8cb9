export const MAX_SIGNATURE_POINTS = 10_000;

/** A stroke as an SVG path, curved through the middles of its segments so that a fast finger leaves no corners. */
export function strokePath(stroke: readonly number[]): string {
  const at = (index: number) => Math.round((stroke[index] ?? 0) * 10) / 10;
  const middle = (index: number) => Math.round((at(index) + at(index + 2)) * 5) / 10;
  const last = stroke.length - 2;
  let path = `M${at(0)} ${at(1)}`;
  for (let x = 2; x < last; x += 2) path += `Q${at(x)} ${at(x + 1)} ${middle(x)} ${middle(x + 1)}`;
  return `${path}L${at(last)} ${at(last + 1)}`;
}
