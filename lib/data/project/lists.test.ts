import { listsOf, unaddedLists } from '@/lib/drawing/lists';
import { backUp, otherPhone, restore } from '@/testing/backups';
import { must } from '@/testing/jobs';
import { SendingPhone } from '@/testing/sending-phone';

import { addList, changeList } from './lists';
import { undoOrRedo } from './undo';
import { createPacker } from '../sending/packer';
import { sendPackage } from '../sending/send-package';
import { openRecord } from '../storage/library';

const SHARED = { nosingMm: 35, jointMm: 3, treads: { polished: ['Front'], profile: 'Bullnose' } };
const ROWS = [{ widthMm: 950, goingMm: 260, riseMm: 182 }];

async function withStair() {
  const phone = await new SendingPhone().enterJob();
  must(
    phone.dispatch(changeList(phone.projectId, 'stair', { ...SHARED, riserOnLastTread: true, rows: ROWS })),
  );
  return phone;
}

test.each([
  ['production', 'dxf', 'export'],
  ['production', 'rendering', 'mail'],
  ['client', 'quote', 'mail'],
])('%s gets no %s unasked while a list has not been added', async (recipient, item, route) => {
  const { dispatch, projectId, left } = await withStair();
  const goAhead = jest.fn(async () => false);
  const packer = dispatch(createPacker(() => {}));
  await dispatch(sendPackage(packer, { projectId, recipient, items: [item], route }, { goAhead }));
  expect(goAhead.mock.calls[0][0]).toContainEqual({
    kind: 'stair',
    text: 'The stair has not been added to the project yet.',
  });
  expect(left).toEqual([]);
});

test('a list that has not been added goes with its project to another phone', async () => {
  const [phone, other] = [await withStair(), await otherPhone()];
  must(await restore(other, (await backUp(phone, phone.projectId))[0]));
  expect(listsOf(must(await other.dispatch(openRecord('projects', phone.projectId)))).stair.rows).toEqual(
    ROWS,
  );
});

test('a second flight starts with the nosing, joint and edges of the first', async () => {
  const phone = await withStair();
  must(phone.dispatch(addList(phone.projectId, 'stair')));
  expect(listsOf(phone.project).stair).toMatchObject({ ...SHARED, riserOnLastTread: false, rows: [] });
  expect(unaddedLists(phone.project)).toEqual([]);
});

test('undo turns the pieces back into rows, but never over rows entered since', async () => {
  const phone = await withStair();
  const after = (thunk) => {
    must(phone.dispatch(thunk));
    return [phone.project.pieces.length, listsOf(phone.project).stair.rows];
  };
  const { projectId: id } = phone;
  expect(after(addList(id, 'stair'))).toEqual([3, []]);
  expect(after(undoOrRedo(id, 'undo'))).toEqual([1, ROWS]);
  expect(after(undoOrRedo(id, 'redo'))).toEqual([3, []]);
  const rows = [{ ...ROWS[0], widthMm: 800 }];
  after(changeList(id, 'stair', { rows }));
  expect(after(undoOrRedo(id, 'undo'))).toEqual([1, rows]);
});
