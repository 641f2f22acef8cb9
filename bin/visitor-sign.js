#!/usr/bin/env node
// JavaScript that an old Node can parse, so that it gets to say what is wrong.
import module from 'node:module';
import { fileURLToPath } from 'node:url';
import { askForNode, isNewEnough } from './node-version.js';

if (!isNewEnough(process.versions.node)) askForNode();

const dist = new URL('../apps/server/dist/', import.meta.url);
// Beside the code, so that it goes when the code is replaced. Node does without it where it cannot write.
module.enableCompileCache(fileURLToPath(new URL('.compiled', dist)));
void import(new URL('main.js', dist).href);
