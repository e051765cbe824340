import appManifest from '../../../../package.json';
import licenses from '../licenses.json';

test('the licences cover every direct dependency', () => {
  const dependencyNames = Object.keys(appManifest.dependencies).filter((name) => !name.startsWith('@genba/'));
  expect(licenses.entries.map((entry) => entry.name)).toEqual(expect.arrayContaining(dependencyNames));
});
