import { drawingName, packageName } from './file-names';

const job = (name: string, title: string, id = 'one') => ({ client: { name }, project: { id, title } });
const edition = { audience: 'production', date: new Date(), revision: 12 } as const;

test.each([
  ['Müller & Søn', 'Küche', /^Muller-Son_Kuche_Drawing-rev-12-mm\.dxf$/],
  ['Παπαδόπουλος', 'Κουζίνα', /^Papadopoylos_Koyzina_\w{4}_Drawing-rev-12-mm\.dxf$/],
  ['Иванов', 'Кухня', /^Ivanov_Kuhnya_\w{4}_Drawing-rev-12-mm\.dxf$/],
  ['王伟', '厨房', /^Wang-Wei_Chu-Fang_\w{4}_Drawing-rev-12-mm\.dxf$/],
])('%s, %s is named in ASCII', (name, title, expected) => {
  expect(drawingName({ ...job(name, title), edition }, 'dxf', 'Drawing')).toMatch(expected);
});

test.each([
  ['王', '汪'],
  ['🙂', '🏠'],
  ['Residenza Le Terrazze di Via Roma, flat 1', 'Residenza Le Terrazze di Via Roma, flat 2'],
])('%s and %s do not share a file name', (one, other) => {
  const names = [job('Rossi', one), job('Rossi', other, 'two')].map((each) =>
    packageName(each, 'pdf', 'Photos'),
  );
  expect(names[0]).not.toBe(names[1]);
  for (const name of names) expect(name).toMatch(/^[\w-]+\.pdf$/);
});
