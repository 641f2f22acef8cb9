// Expo's own fetch needs its native module, so tests use the one that msw can intercept.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const esmOnly =
  'msw|@msw|@mswjs|rettime|until-async|@open-draft|cookie|headers-polyfill|@noble|@scure|cborg|uqr|qr';

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${esmOnly}|`),
    ),
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // It exports itself only to `import`, and Jest resolves as `require`.
      '^cborg$': '<rootDir>/../../node_modules/cborg/cborg.js',
    },
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
