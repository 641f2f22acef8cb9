import { useInsertionEffect } from 'react';
import { type FontName, fontFiles } from './font-files';

export function fontFamily(name: FontName): string {
  return `${name}, ${name.startsWith('Newsreader') ? 'Georgia, serif' : 'system-ui, sans-serif'}`;
}

/** What React Native's styles cannot say. The ring takes its colour from each control's `outlineColor`. */
const rules = `
:where(.box,.words){position:relative;box-sizing:border-box;border:0 solid}
:where(.box){display:flex;flex-flow:column;flex-shrink:0;align-content:flex-start;min-width:0;min-height:0;z-index:0}
:where(.words){display:inline;white-space:pre-wrap;overflow-wrap:break-word}
body{-webkit-font-smoothing:antialiased}
:focus-visible{outline-style:solid;outline-width:2px;outline-offset:2px}
:is(input,textarea,[role=option],[role=tab]):focus-visible{outline-offset:-2px}
:is(h1,h2,h3):focus-visible,[role=dialog]:focus-visible{outline-style:none}
input::-webkit-search-cancel-button{display:none}`;

export function useAppearance(): boolean {
  useInsertionEffect(() => {
    const faces = Object.entries(fontFiles).map(
      ([name, address]) => `@font-face{font-family:${name};src:url("${address}");font-display:swap}`,
    );
    const sheet = document.createElement('style');
    sheet.textContent = faces.join('') + rules;
    document.head.append(sheet);
    return () => sheet.remove();
  }, []);
  return true;
}
