#!/usr/bin/env node
// JavaScript that an old Node can parse, so that it gets to say what is wrong.
import { askForNode, isNewEnough } from './node-version.js';

if (!isNewEnough(process.versions.node)) askForNode();
void import(new URL('../apps/server/dist/main.js', import.meta.url).href);
