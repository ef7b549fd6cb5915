import { MAX_QUERY_LENGTH } from '@chalklane/common/schemas/search';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useRecentSearches } from '../../hooks/search';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { Toolbar } from '../layout';
import { SearchBar } from '../ui';
import { Suggestions } from './Suggestions';

/**
 * The search bar above `children`, which give way to suggestions while new text is being typed.
 * `text` is the search that `children` show. Clearing it calls `onSearch('')`.
 */
export const SearchBox = ({ text = '', onSearch, children }) => {
  const { addRecentSearch } = useRecentSearches();
  const [draft, setDraft] = useState(null);
  const trimmedDraft = draft?.trim();
  const isFocused = useIsFocused();
  useHardwareBack(() => setDraft(null), isFocused && Boolean(trimmedDraft));

  const changeDraft = (nextDraft) => {
    setDraft(nextDraft === '' ? null : nextDraft);
    if (nextDraft === '' && text !== '') onSearch('');
  };

  const submitSearch = (nextText) => {
    if (!nextText) return;
    Keyboard.dismiss();
    setDraft(null);
    addRecentSearch(nextText);
    onSearch(nextText);
  };

  return (
    <>
      <Toolbar>
        <SearchBar
          label="Search"
          placeholder="Search a subject, class or tutor"
          maxLength={MAX_QUERY_LENGTH}
          value={draft ?? text}
          onChangeText={changeDraft}
          onSubmitEditing={() => submitSearch(trimmedDraft)}
        />
      </Toolbar>
      {trimmedDraft ? <Suggestions text={trimmedDraft} onSearch={submitSearch} /> : children}
    </>
  );
};
