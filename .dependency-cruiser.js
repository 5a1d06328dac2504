const TEST_FILE = '\\.test\\.tsx?$';

const forbidImports = (name, from, to) => ({
  name,
  severity: 'error',
  from: { pathNot: TEST_FILE, ...from },
  to,
});

export default {
  forbidden: [
    forbidImports('no-cycle', {}, { circular: true }),
    forbidImports(
      'source-imports-no-development-code',
      { path: '^(apps|packages)/[^/]+/(src/|index\\.ts)' },
      { path: `^(apps|packages)/[^/]+/(dev|test)/|^(e2e|scripts|benchmarks)/|${TEST_FILE}` },
    ),
    forbidImports(
      'domain-imports-no-workspace',
      { path: '^packages/domain/src/' },
      { path: '^(apps|packages/client)/' },
    ),
    forbidImports('client-imports-no-app', { path: '^packages/client/src/' }, { path: '^apps/' }),
    forbidImports(
      'packages-import-no-ui-library',
      { path: '^packages/[^/]+/src/' },
      { path: 'node_modules/(react|expo)' },
    ),
    forbidImports(
      'device-code-imports-no-node-module',
      { path: '^(packages/[^/]+|apps/mobile)/src/' },
      { dependencyTypes: ['core'] },
    ),
    forbidImports(
      'server-imports-no-device-code',
      { path: '^apps/server/src/' },
      { path: '^(apps/mobile|packages/client)/' },
    ),
    forbidImports(
      'mobile-imports-no-server-code',
      { path: '^apps/mobile/(src|dev)/' },
      { path: '^apps/server/' },
    ),
    forbidImports(
      'feature-imports-feature-index',
      { path: '^apps/([^/]+)/src/features/([^/]+)/' },
      {
        path: '^apps/$1/src/features/',
        pathNot: ['^apps/$1/src/features/$2/', '^apps/$1/src/features/[^/]+/index\\.ts$'],
      },
    ),
    forbidImports(
      'primitives-import-no-feature',
      { path: '^apps/[^/]+/src/(ui|i18n|platform|adapters|database|http|jobs)/' },
      { path: '^apps/[^/]+/src/features/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/.*/(dist|public|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
