import { useCallback } from 'react';
import { useUnsavedChangesGuard } from '../../../components/forms';
import { useServices } from '../../../context/ServicesContext';
import { useStoredState } from '../../../hooks/useStoredState';

const NO_DRAFTS = {};

const isEmpty = (object) => Object.keys(object).length === 0;

/**
 * Holds a batch's unsaved marks as `drafts[date][enrolmentId] = {mark, note}`. They are kept on the
 * device, so they survive the app being killed in the middle of a register.
 */
export const useRegisterDrafts = (batchId) => {
  const { crashReporter } = useServices();
  const {
    value: drafts,
    setValue: setDrafts,
    isLoaded,
  } = useStoredState(`registerDrafts:${batchId}`, NO_DRAFTS);

  useUnsavedChangesGuard(!isEmpty(drafts), () => setDrafts(null));

  const updateDraft = useCallback(
    (date, getNextDraft) =>
      setDrafts((storedDrafts) => {
        const { [date]: draft = {}, ...nextDrafts } = storedDrafts ?? NO_DRAFTS;
        const nextDraft = getNextDraft(draft);
        if (!isEmpty(nextDraft)) nextDrafts[date] = nextDraft;
        return isEmpty(nextDrafts) ? null : nextDrafts;
      }).catch(crashReporter.recordError),
    [setDrafts, crashReporter],
  );

  /** Sets `values` (`{mark, note?}`) on the saved `rows`. A row that is as saved leaves the draft. */
  const changeRows = useCallback(
    (date, rows, values) =>
      updateDraft(date, (draft) => {
        const nextDraft = { ...draft };
        for (const row of rows) {
          const { mark, note } = { ...row, ...draft[row.enrolmentId], ...values };
          const isAsSaved = mark === row.mark && (mark === null || note === row.note);
          if (isAsSaved) delete nextDraft[row.enrolmentId];
          else nextDraft[row.enrolmentId] = { mark, note };
        }
        return nextDraft;
      }),
    [updateDraft],
  );

  /** Removes the changes of `settledDraft`, and keeps any that were made since. */
  const removeChanges = (date, settledDraft) =>
    updateDraft(date, (draft) =>
      Object.fromEntries(
        Object.entries(draft).filter(([id, change]) => settledDraft[id] !== change),
      ),
    );

  return { drafts, isLoaded, changeRows, removeChanges };
};
