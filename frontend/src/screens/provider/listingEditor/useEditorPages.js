import { listMissingFields } from '@chalklane/common/listings/publishing';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { findSectionOfField, OVERVIEW, STEPS } from './sections';

/**
 * Which page of the editor is open: a section or OVERVIEW. An incomplete draft is guided through
 * STEPS, from its first gap, until a section is opened from the overview.
 */
export const useEditorPages = ({ isDraft, fields }) => {
  const [history, setHistory] = useState(() => {
    const [firstGap] = isDraft ? listMissingFields(fields) : [];
    return [firstGap ? findSectionOfField(firstGap.field) : OVERVIEW];
  });
  const [isGuided, setIsGuided] = useState(history[0] !== OVERVIEW);
  const page = history.at(-1);

  const openStep = (step) => {
    Keyboard.dismiss();
    const index = history.indexOf(step);
    if (step === OVERVIEW) setHistory([OVERVIEW]);
    else setHistory(index >= 0 ? history.slice(0, index + 1) : [...history, step]);
  };

  const openSection = (section) => {
    if (isGuided && page !== OVERVIEW && STEPS.includes(section)) {
      openStep(section);
    } else {
      setIsGuided(false);
      setHistory([OVERVIEW, section]);
    }
  };

  return {
    page,
    isGuided,
    hasPreviousPage: history.length > 1,
    openStep,
    openSection,
    openNextPage: () => openStep(isGuided ? STEPS[STEPS.indexOf(page) + 1] : OVERVIEW),
    openPreviousPage: () => setHistory(history.slice(0, -1)),
  };
};
