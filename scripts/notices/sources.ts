import { globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import type { Metafile } from 'esbuild';
import { root } from '../lib/paths.ts';

/** The files of which esbuild kept something, named from the repository's root. */
export const keptSources = ({ outputs }: Metafile, workingDir = root) =>
  Object.values(outputs)
    .flatMap(({ inputs }) => Object.entries(inputs))
    .filter(([, { bytesInOutput }]) => bytesInOutput > 0)
    .map(([source]) => relative(root, join(workingDir, source)));

type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

const sourcesOf = (map: SourceMap): string[] =>
  'sections' in map ? map.sections.flatMap((section) => sourcesOf(section.map)) : map.sources;

/** The files in an export of Metro's. Only its source maps name them, and those are then removed. */
export function takeMappedSources(folder: string): string[] {
  const maps = globSync(join(folder, '_expo/static/js/*/*.js.map'));
  if (maps.length === 0) throw new Error(`There are no source maps in ${folder}.`);
  return maps.flatMap((map) => {
    const sources = sourcesOf(JSON.parse(readFileSync(map, 'utf8')));
    const script = map.replace(/\.map$/, '');
    writeFileSync(script, readFileSync(script, 'utf8').replace(/\n\/\/# (sourceMappingURL|debugId)=.*/g, ''));
    rmSync(map);
    // Metro's own first lines have no path.
    return sources.filter((source) => source.startsWith('/')).map((source) => source.slice(1));
  });
}
