export { expect } from '@playwright/test';
export { Api } from '../../scripts/harness/api.ts';
export { viewports } from '../../scripts/harness/chromium.ts';
export { addUser, kioskLink, type Site, signInVisitor } from '../../scripts/harness/site.ts';
export { expectAccessible, screenshot } from './checks.ts';
export { test } from './fixtures.ts';
export { openFromSideBar } from './side-bar.ts';
