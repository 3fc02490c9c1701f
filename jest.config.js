const transform = {
  '\\.ts$': [
    'ts-jest',
    {
      useESM: true,
      tsconfig: {
        target: 'es2022',
        module: 'esnext',
        isolatedModules: true,
        esModuleInterop: true,
        experimentalDecorators: true,
        emitDecoratorMetadata: true,
        rewriteRelativeImportExtensions: false,
      },
      diagnostics: false,
    },
  ],
};

/** Tests that run in plain Node: the shared package, the API and the app's offline layer. */
export default {
  roots: [
    'packages/shared/src',
    'packages/shared/test',
    'apps/api/src',
    'apps/api/test',
    'apps/mobile/test/node',
  ],
  testMatch: ['**/*.spec.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  moduleNameMapper: {
    '^@tsuyanote/shared$': '<rootDir>/packages/shared/src/index.ts',
  },
  transform,
  testTimeout: 120_000,
};
