import { isCalibrated } from '@/lib/model/slab';
import { partsOf } from '@/lib/parts/cut-list';
import { priceQuote, quoteName } from '@/lib/quote/price-quote';
import { layoutOf } from '@/lib/slab/layout';
import libraries from '@/testing/fixtures/libraries-format-1.json';
import { Phone } from '@/testing/phone';
import { wholeContents, type Contents } from '@/testing/stored-library';

import { changeProject } from '../../project/change-project';
import { setFolder } from '../../project/project-info';
import { flushSaves, takeQuoteNumber } from '../library';

// Version 1.0 stored these libraries, and `shown` is what it showed of them. Never edit the fixture to pass a test.
describe.each(libraries)('$name, in format 1', ({ documents, files, shown, nextQuoteNumber }) => {
  const entries = Object.entries(documents);
  const stored = (prefix: string) =>
    entries.filter(([key]) => key.startsWith(prefix)).map(([, { value }]) => value);

  describe.each(['as first opened', 'once saved again'])('%s', (when) => {
    const phone = new Phone();
    let contents: Contents;

    beforeAll(async () => {
      for (const [key, document] of entries) phone.devices.storage.items.set(key, JSON.stringify(document));
      for (const path of files) phone.devices.files.items.set(path, Uint8Array.of(1));
      contents = await wholeContents(await phone.start());
      if (when === 'as first opened') return;
      for (const { id, folder } of contents.projects) phone.dispatch(changeProject(id, setFolder(folder)));
      await phone.dispatch(flushSaves());
      contents = await wholeContents(await phone.start());
    });

    test('keeps its clients, sketches, prices, settings, files and quote counter', () => {
      const { prices, settings } = phone.store.getState();
      expect([prices, settings]).toMatchObject([...stored('prices'), ...stored('settings')]);
      expect(contents.clients).toMatchObject(stored('client:'));
      expect(contents.sketches).toMatchObject(stored('sketch:'));
      expect(contents.projects).toHaveLength(shown.length);
      expect([...phone.devices.files.items.keys()]).toEqual(files);
      expect(phone.dispatch(takeQuoteNumber())).toBe(nextQuoteNumber);
    });

    test.each<(typeof shown)[number]>(shown)('keeps "$title"', ({ id, title, status, quote, slabs }) => {
      const project = contents.projects.find((each) => each.id === id)!;
      const [old] = stored(`project:${id}`);
      const { clientId, kind, folder, thicknessMm, photos, slabPhotos } = old;
      expect(project).toMatchObject({
        title,
        status,
        clientId,
        kind,
        folder,
        thicknessMm,
        photos,
        slabPhotos,
      });
      expect([project.material, project.siteAddress]).toEqual([old.material, old.siteAddress]);

      const priced = priceQuote(project, phone.store.getState());
      expect({ ...priced, name: project.quote && quoteName(project.quote) }).toMatchObject(quote);
      expect(project.quote?.acceptedAt).toBe(old.quote?.acceptedAt);

      const laid = project.slabPhotos.map((slab) =>
        isCalibrated(slab) ? layoutOf(partsOf(project), slab) : [],
      );
      expect(laid).toMatchObject(slabs.map((parts) => parts.map(({ number, key }) => ({ number, key }))));
      for (const [index, { x, y, width, height }] of slabs.flat().entries()) {
        const { minX, minY, maxX, maxY } = laid.flat()[index].box;
        expect([(minX + maxX) / 2, (minY + maxY) / 2, maxX - minX, maxY - minY]).toEqual(
          [x, y, width, height].map((mm) => expect.closeTo(mm, 1)),
        );
      }
    });
  });
});
