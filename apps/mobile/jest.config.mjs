import expoPreset from 'jest-expo/jest-preset.js';

export default {
  // The first run compiles React Native.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test/native'],
    setupFiles: ['<rootDir>/test/native/support/nativeMocks.ts'],
    // FlashList ships untranspiled ES modules.
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|@shopify|'),
    ),
  })),
};
