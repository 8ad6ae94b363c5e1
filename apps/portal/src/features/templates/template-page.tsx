import { hasErrorReason } from '@sorrel/client';
import { idSchema } from '@sorrel/contracts';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';

import { staffApi } from '../../api/staff-api';
import { useSnapshotQuery } from '../../api/use-snapshot-query';
import { QueryState } from '../../components/query-state';
import { NotFoundPage } from '../../layout/not-found-page';
import { TemplateEditor } from './template-editor';

function StoredTemplate({ templateId }: { templateId: string }): ReactNode {
  const templateQuery = useSnapshotQuery(['templates', templateId], () =>
    staffApi.getTemplate(templateId),
  );
  if (hasErrorReason(templateQuery.error, 'not_found')) {
    return <NotFoundPage title="Template not found" message="An admin may have deleted it." />;
  }
  return (
    <QueryState query={templateQuery} headingLevel={1}>
      {(template) => <TemplateEditor template={template} />}
    </QueryState>
  );
}

export function TemplatePage(): ReactNode {
  const { data: templateId } = idSchema.safeParse(useParams().templateId);
  return templateId ? (
    <StoredTemplate key={templateId} templateId={templateId} />
  ) : (
    <NotFoundPage />
  );
}
