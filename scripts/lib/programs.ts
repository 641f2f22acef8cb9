import { accessSync, constants, globSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export type Program = {
  /** The Debian and Ubuntu packages that provide it. */
  packages: string[];
  /** A setting that gives its path. */
  setting?: string;
  /** Names to look for on PATH. */
  commands?: string[];
  /** Patterns for where else it may be. */
  paths?: string[];
};

/** What tests need from the system. To add a program, give it a row here and name it in a suite's `needs`. */
export const programs = {
  caddy: { packages: ['caddy'], commands: ['caddy'] },
  chromium: {
    packages: ['chromium'],
    setting: 'CHROMIUM_PATH',
    commands: ['chromium', 'chromium-browser', 'google-chrome'],
    paths: ['/Applications/{Chromium,Google Chrome}.app/Contents/MacOS/*'],
  },
  fonts: {
    packages: ['fonts-noto-core', 'fonts-noto-cjk'],
    paths: ['/usr/share/fonts/**/NotoSans*CJK*', '/System/Library/Fonts/Helvetica.ttc'],
  },
  espeak: { packages: ['espeak-ng'], commands: ['espeak-ng'] },
  flite: { packages: ['flite'], commands: ['flite'] },
  gammu: { packages: ['gammu-smsd'], commands: ['gammu-smsd'] },
  openldap: { packages: ['slapd', 'openssl'], paths: ['/etc/ldap/schema/core.schema'] },
  poppler: { packages: ['poppler-utils'], commands: ['pdftotext'] },
  postgresql: {
    packages: ['postgresql'],
    commands: ['initdb'],
    paths: ['/usr/lib/postgresql/*/bin/initdb', '/{opt/homebrew,usr/local}/opt/postgresql*/bin/initdb'],
  },
} satisfies Record<string, Program>;

export type ProgramName = keyof typeof programs;

function isExecutable(path: string) {
  try {
    accessSync(path, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

export function onPath(command: string) {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  return folders.map((folder) => join(folder, command)).find(isExecutable);
}

export function findProgram(name: ProgramName): string | undefined {
  const { setting, commands = [], paths = [] }: Program = programs[name];
  return (setting && process.env[setting]) || commands.map(onPath).find(Boolean) || globSync(paths)[0];
}

export const packagesOf = (names: ProgramName[]) => names.flatMap((name) => programs[name].packages);

export const installAdvice = (names: ProgramName[]) =>
  `needs ${names.join(' and ')}: sudo apt-get install ${packagesOf(names).join(' ')}`;

export function requireProgram(name: ProgramName): string {
  const path = findProgram(name);
  if (!path) throw new Error(`This ${installAdvice([name])}`);
  return path;
}
