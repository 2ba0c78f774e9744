import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { unaddedLists } from '@/lib/drawing/lists';
import type { Project } from '@/lib/model/project';

export function UnaddedLists({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation();
  return unaddedLists(project).map(({ kind, text }) => (
    <Banner
      key={kind}
      fault
      text={text}
      action={{
        label: 'Continue',
        onPress: () =>
          navigation.navigate(kind === 'stair' ? 'Stair' : 'Rectangles', { projectId: project.id }),
      }}
    />
  ));
}
