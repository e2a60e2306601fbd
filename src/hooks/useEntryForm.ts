import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCore} from '../contexts/CoreContext';
import type {Undo} from '../data/cycle/entryChanges';
import {saveEntry} from '../data/log/saveEntry';
import type {HelpTopic} from '../lib/help/helpRules';
import {describeEntry} from '../lib/log/describeEntry';
import {
  validateDraft,
  type FieldErrors,
  type FormContext,
  type FormDefinition,
  type TimedDraft,
} from '../lib/log/forms/form';
import type {Entry} from '../models/sample';
import {useCoreAction} from './useCoreQuery';
import {useUndoToast} from './useUndoToast';

export interface EntryFormOptions extends Pick<
  FormContext,
  'original' | 'date'
> {
  onClose(): void;
}

export interface EntryFormControls {
  isDirty: boolean;
  isBusy: boolean;
  /** Set once a saved entry calls for a get-help message. */
  help?: {topic: HelpTopic; dismiss(): void};
  submit(): void;
  /** Absent for a new entry. */
  remove?(): void;
}

export interface EntryForm<Draft> extends EntryFormControls {
  draft: Draft;
  errors: FieldErrors<Draft>;
  update(changes: Partial<Draft>): void;
  submit(changes?: Partial<Draft>): void;
}

/** The state of an entry form: validation, saving and deleting, each confirmed with Undo. */
export function useEntryForm<Draft extends TimedDraft>(
  definition: FormDefinition<Draft>,
  {original, date, onClose}: EntryFormOptions,
): EntryForm<Draft> {
  const core = useCore();
  const {t} = useTranslation('log');
  const showUndoToast = useUndoToast();
  const getContext = (): FormContext => ({
    format: core.format,
    now: core.now(),
    original,
    date,
  });
  // The id is fixed for the life of the form, so a retry replaces the entry.
  const [id] = useState(() => original?.id ?? core.newId());
  const [initialDraft] = useState(() => definition.createDraft(getContext()));
  const [draft, setDraft] = useState(initialDraft);
  const [showsErrors, setShowsErrors] = useState(false);
  const [help, setHelp] = useState<EntryFormControls['help']>();
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isCommitted = useRef(false);
  const save = useCoreAction((_core, entry: Entry) =>
    saveEntry(core, entry, original),
  );
  const remove = useCoreAction((_core, entry: Entry) =>
    core.health.remove(entry),
  );

  function commitOnce(commit: () => Promise<void>): void {
    if (!isCommitted.current) {
      isCommitted.current = true;
      // The action has already reported the failure; the form stays open for a retry.
      commit().catch(() => (isCommitted.current = false));
    }
  }

  function closeWithUndo(
    outcome: 'saved' | 'deleted',
    entry: Entry,
    undo: Undo,
  ): void {
    onClose();
    const {title} = describeEntry(entry, core.format);
    showUndoToast(t(`toast.${outcome}`, {entry: title}), undo);
  }

  async function commitEntry(entry: Entry): Promise<void> {
    const topic = await save.mutateAsync(entry);
    const undo: Undo = () =>
      original ? core.health.save(original, entry) : core.health.remove(entry);
    const dismiss = (): void => closeWithUndo('saved', entry, undo);
    if (topic) {
      setHelp({topic, dismiss});
    } else {
      dismiss();
    }
  }

  async function commitDeletion(entry: Entry): Promise<void> {
    await remove.mutateAsync(entry);
    closeWithUndo('deleted', entry, () => core.health.save(entry));
  }

  const validation = showsErrors
    ? validateDraft(definition, draft, getContext())
    : undefined;
  return {
    draft,
    help,
    errors: validation?.ok === false ? validation.errors : {},
    isDirty: !help && JSON.stringify(draft) !== JSON.stringify(initialDraft),
    isBusy: save.isPending || remove.isPending,
    update: changes => setDraft(current => ({...current, ...changes})),
    submit(changes) {
      const result = validateDraft(
        definition,
        {...draft, ...changes},
        getContext(),
      );
      setShowsErrors(!result.ok);
      if (result.ok) {
        commitOnce(() => commitEntry({id, readings: result.readings}));
      }
    },
    remove: original && (() => commitOnce(() => commitDeletion(original))),
  };
}
