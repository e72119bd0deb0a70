const TESTS = '\\.test\\.tsx?$|/tests/';
const STAGES = 'reading|identify|evidence|pricing|situation|verdict|checklist|wording';

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: TESTS },
  to: typeof to === 'string' ? { path: to } : to,
});

/** Each layer may import only those after it. */
const layers = (root, names) =>
  names
    .slice(1)
    .map((name, index) =>
      forbid(`${root}: ${name} imports upwards`, `^${root}/(${name})/`, `^${root}/(${names.slice(0, index + 1).join('|')})/`)
    );

module.exports = {
  forbidden: [
    { name: 'no cycles', severity: 'error', from: {}, to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } } },
    forbid('contract imports no workspace', '^contract/', '^(analysis|server|app)/'),
    forbid('analysis imports only schemas and rules', '^analysis/', '^(server|app)/|^contract/src/(?!schemas|rules)'),
    forbid('portable code imports no Node module', '^(contract|analysis)/src/', { dependencyTypes: ['core'] }),
    forbid('the app imports only the contract', '^app/', '^(analysis|server)/'),
    forbid('the server does not import the app', '^server/', '^app/'),
    forbid('the fake is for tests', '^(server|app)/', '^contract/src/(fake|conformance)/'),

    forbid('stages do not import each other', `^analysis/src/(${STAGES})/`, {
      path: `^analysis/src/(${STAGES})/`,
      pathNot: '^analysis/src/$1/',
    }),
    ...layers('analysis/src', [STAGES, 'knowledge', 'text|types']),

    ...layers('server/src', ['routes|jobs|plugins', 'services', 'repositories', 'db']),
    forbid('routes and jobs go through services', '^server/src/(routes|jobs)/', '^server/src/repositories/'),
    forbid(
      'assessment and gateways use no database',
      '^server/src/(assessment|gateways)/',
      '^server/src/(routes|jobs|services|repositories|db)/'
    ),

    ...layers('app', ['screens', 'hooks', 'contexts', 'services', 'stores|repositories', 'utils']),
    forbid('screens go through hooks', '^app/screens/', {
      path: '^app/(services|stores|repositories)/',
      dependencyTypesNot: ['type-only'],
    }),
    forbid('components see only theme, text and utils', '^app/components/', {
      path: '^app/(navigation|screens|hooks|services|stores|repositories)/',
      dependencyTypesNot: ['type-only'],
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^app/(dist|ios|android|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
