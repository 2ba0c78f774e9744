import { useEffect, type ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { WithProject } from '@/components/records/with-project';
import { listedPiece } from '@/lib/parts/cut-list';

import { PieceEditor } from './piece-editor';

function Leave({ onLeave }: { onLeave: () => void }): null {
  useEffect(onLeave, [onLeave]);
  return null;
}

export function EditorScreen({ route: { params }, navigation }: RouteProps<'Editor'>): ReactNode {
  return (
    <WithProject projectId={params.projectId}>
      {(project) => {
        const listed = listedPiece(project, params.pieceId);
        return listed ? (
          <PieceEditor
            key={params.pieceId}
            project={project}
            finished={listed}
            sketchId={params.sketchId}
            validating={params.validate ?? false}
            onPiece={(pieceId) => navigation.setParams({ pieceId, validate: false })}
          />
        ) : (
          <Leave onLeave={navigation.goBack} />
        );
      }}
    </WithProject>
  );
}
