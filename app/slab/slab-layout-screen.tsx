import { useState, type ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { WithProject } from '@/components/records/with-project';
import { EmptyNote } from '@/components/ui/empty-note';
import { Page } from '@/components/ui/page';
import { isCalibrated } from '@/lib/model/slab';

import { CalibrationPage } from './calibration-page';
import { LayoutPage } from './layout-page';

export function SlabLayoutScreen({ route: { params } }: RouteProps<'SlabLayout'>): ReactNode {
  const [recalibrating, setRecalibrating] = useState(false);
  return (
    <WithProject projectId={params.projectId}>
      {(project) => {
        const slab = project.slabPhotos.find(({ id }) => id === params.slabPhotoId);
        if (!slab)
          return (
            <Page title="Slab layout">
              <EmptyNote text="This slab has been deleted" />
            </Page>
          );
        return isCalibrated(slab) && !recalibrating ? (
          <LayoutPage project={project} slab={slab} onCalibrate={() => setRecalibrating(true)} />
        ) : (
          <CalibrationPage project={project} slab={slab} onDone={() => setRecalibrating(false)} />
        );
      }}
    </WithProject>
  );
}
