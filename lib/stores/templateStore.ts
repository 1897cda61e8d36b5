import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { compareNewestFirst } from '@/lib/notes/noteLists';
import { createRecordRepository } from '@/lib/storage/recordRepository';
import { templateNameSchema, templateSchema, type Template } from '@/lib/storage/recordSchemas';
import { STORAGE_KEYS } from '@/lib/storage/storageKeys';

import { createLoadAction, INITIAL_LOAD_STATE, type LoadState } from './loadState';
import type { Persistence } from './persistence';

/** An action throws on a `name` that fails `templateNameSchema`, and ignores an unknown `id`. */
export type TemplateState = LoadState & {
  /** The last created first. */
  templates: readonly Template[];
  /** Stored templates that failed to load. No record may be written under these ids. */
  unreadableIds: readonly string[];
  loadTemplates(): Promise<void>;
  createTemplate(name: string, body: string): Template;
  renameTemplate(id: string, name: string): void;
  saveTemplateBody(id: string, body: string): void;
  deleteTemplate(id: string): void;
  /** Undoes `deleteTemplate`, until the app is closed. */
  restoreTemplate(id: string): void;
  /** Adds or replaces complete records, such as those of a backup. */
  putTemplates(templates: readonly Template[]): void;
};

function mergeTemplates(base: readonly Template[], overrides: readonly Template[]): Template[] {
  const templatesById = new Map([...base, ...overrides].map((template) => [template.id, template]));
  return [...templatesById.values()].sort((first, second) =>
    compareNewestFirst(first.createdAt, second.createdAt),
  );
}

export function createTemplateStore(persistence: Persistence): StoreApi<TemplateState> {
  const { storage, writeQueue, reportUnreadableRecords } = persistence;
  const keyPrefix = STORAGE_KEYS.templatePrefix;
  const repository = createRecordRepository({ storage, keyPrefix, schema: templateSchema });
  const deletedTemplates = new Map<string, Template>();
  writeQueue.addSource(repository.getPendingWrites);

  return createStore<TemplateState>()((set, get) => {
    function findTemplate(id: string): Template | undefined {
      return get().templates.find((template) => template.id === id);
    }

    function updateField(id: string, field: 'name' | 'body', value: string): void {
      const template = findTemplate(id) ?? deletedTemplates.get(id);
      if (!template || template[field] === value) return;
      const updated = { ...template, [field]: value, updatedAt: new Date().toISOString() };
      // An editor saves its pending text as it closes, which can be after the deletion.
      if (findTemplate(id)) get().putTemplates([updated]);
      else deletedTemplates.set(id, updated);
    }

    return {
      ...INITIAL_LOAD_STATE,
      templates: [],
      unreadableIds: [],

      loadTemplates: createLoadAction(set, async () => {
        const { records, unreadableIds } = await repository.loadRecords();
        set({ templates: mergeTemplates(records, get().templates), unreadableIds });
        reportUnreadableRecords(unreadableIds.length);
      }),

      createTemplate(name, body) {
        const now = new Date().toISOString();
        const template = {
          id: randomUUID(),
          name: templateNameSchema.parse(name),
          body,
          createdAt: now,
          updatedAt: now,
        };
        get().putTemplates([template]);
        return template;
      },

      renameTemplate: (id, name) => updateField(id, 'name', templateNameSchema.parse(name)),

      saveTemplateBody: (id, body) => updateField(id, 'body', body),

      deleteTemplate(id) {
        const template = findTemplate(id);
        if (!template) return;
        deletedTemplates.set(id, template);
        repository.stageRemoval(id);
        set({ templates: get().templates.filter((other) => other !== template) });
        void writeQueue.flushWrites();
      },

      restoreTemplate(id) {
        const template = deletedTemplates.get(id);
        if (template && !findTemplate(id)) get().putTemplates([template]);
      },

      putTemplates(templates) {
        templates.forEach(repository.stageRecord);
        set({ templates: mergeTemplates(get().templates, templates) });
        void writeQueue.flushWrites();
      },
    };
  });
}
