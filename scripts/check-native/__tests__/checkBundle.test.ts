import {checkBundle} from '../checkBundle';

const releaseModules = ['/app/index.js', '/app/src/app/index.ts', '/app/node_modules/zod/index.js'];

it('accepts source and libraries at the size limit', () => {
  expect(checkBundle('/app', {modulePaths: releaseModules, bytecodeBytes: 6_000_000})).toEqual([]);
});

it.each(['dev/fakes/fakeClock.ts', 'test/createTestDevice.ts', 'src/app/__tests__/helper.ts'])(
  'reports the module %s',
  modulePath => {
    const modulePaths = [...releaseModules, `/app/${modulePath}`];

    expect(checkBundle('/app', {modulePaths, bytecodeBytes: 1})).toEqual([
      `The release bundle holds ${modulePath}`,
    ]);
  },
);

it('reports bytecode over 6 MB', () => {
  expect(checkBundle('/app', {modulePaths: releaseModules, bytecodeBytes: 6_000_001})).toEqual([
    expect.stringContaining('over the limit'),
  ]);
});
