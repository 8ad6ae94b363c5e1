import type { PlanItem, Template } from '@sorrel/contracts';
import { applyTemplate, createTemplateItems } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { staffApi } from '../../api/staff-api';
import { overwriteTemplate, saveTemplate } from '../../api/templates';
import { showErrorToast, showToast } from '../../components/toast';
import { createHistory, type EditHistory } from '../plan-editor/edit-history';
import { createId } from '../plan-editor/editor-actions';
import { TEMPLATE_START_DATE } from './template-calendar';

interface SavedTemplate {
  /** Undefined until a new template is first saved. */
  template?: Template;
  items: PlanItem[];
}

export interface TemplateDraft {
  savedTemplate?: Template;
  name: string;
  setName: (name: string) => void;
  history: EditHistory<PlanItem[]>;
  setHistory: (history: EditHistory<PlanItem[]>) => void;
  hasUnsavedEdits: boolean;
  isSaving: boolean;
  saveError: Error | null;
  saveTemplate: (options: { shouldOverwrite: boolean }) => void;
  reloadTemplate: () => void;
}

function createSavedTemplate(template?: Template): SavedTemplate {
  const templateItems = template?.items ?? [];
  return {
    template,
    items: applyTemplate([], {
      templateItems,
      startDate: TEMPLATE_START_DATE,
      mode: 'add',
      createId,
    }),
  };
}

/** A template is in use as soon as it is saved, so it is saved on request, not automatically. */
export function useTemplateDraft(initialTemplate?: Template): TemplateDraft {
  // A new template gets its id here, so that a repeated save cannot create a second one.
  const [templateId] = useState(() => initialTemplate?.id ?? createId());
  const [saved, setSaved] = useState(() => createSavedTemplate(initialTemplate));
  const [history, setHistory] = useState(() => createHistory(saved.items));
  const [typedName, setName] = useState(initialTemplate?.name);
  const items = history.present;
  // Until a name is typed, a single item's title is the name.
  const name = typedName ?? (items.length === 1 ? items[0]?.title : undefined) ?? '';

  const save = useMutation({
    mutationFn: async ({
      shouldOverwrite,
    }: {
      shouldOverwrite: boolean;
    }): Promise<SavedTemplate> => {
      const input = { name, items: createTemplateItems(items, TEMPLATE_START_DATE) };
      const template = shouldOverwrite
        ? await overwriteTemplate(templateId, input)
        : await saveTemplate(templateId, { ...input, revision: saved.template?.revision ?? 0 });
      return { items, template };
    },
    onSuccess: (result) => {
      setSaved(result);
      showToast('Template saved.');
    },
  });

  const reload = useMutation({
    mutationFn: () => staffApi.getTemplate(templateId),
    onSuccess: (template) => {
      const reloaded = createSavedTemplate(template);
      setSaved(reloaded);
      setHistory(createHistory(reloaded.items));
      setName(template.name);
      save.reset();
    },
    onError: showErrorToast,
  });

  return {
    savedTemplate: saved.template,
    name,
    setName,
    history,
    setHistory,
    hasUnsavedEdits: items !== saved.items || name.trim() !== (saved.template?.name ?? ''),
    isSaving: save.isPending,
    saveError: save.error,
    saveTemplate: save.mutate,
    reloadTemplate: reload.mutate,
  };
}
