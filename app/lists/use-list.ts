import { useAppDispatch } from '@/components/records/store-hooks';
import { changeList } from '@/lib/data/project/lists';
import { listsOf } from '@/lib/drawing/lists';
import type { ListKind, Lists } from '@/lib/model/list';
import type { Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';

type OpenList<List> = {
  list: List;
  /** With changes that have not been rendered yet. */
  latest: () => List;
  change: (change: Partial<List>) => Outcome<unknown>;
};

export function useList<Kind extends ListKind>(project: Project, kind: Kind): OpenList<Lists[Kind]> {
  const dispatch = useAppDispatch();
  return {
    list: listsOf(project)[kind],
    latest: () => dispatch((_, getState) => listsOf(getState().projects[project.id] ?? project)[kind]),
    change: (change) => dispatch(changeList(project.id, kind, change)),
  };
}
