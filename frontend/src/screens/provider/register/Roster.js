import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { List } from '../../../components/lists/List';
import { Divider } from '../../../components/ui';
import { spacing } from '../../../styles/theme';
import { MarkSheet } from './MarkSheet';
import { RosterRow } from './RosterRow';

const getEnrolmentId = (row) => row.enrolmentId;

/** `onChange(rows, values)` must keep its identity, or each toggle redraws every row. */
export const Roster = ({ query, rows, draft, onChange }) => {
  const [openRow, setOpenRow] = useState(null);
  return (
    <>
      <Divider />
      <List
        query={query}
        items={rows}
        extraData={draft}
        keyExtractor={getEnrolmentId}
        ItemSeparatorComponent={null}
        contentContainerStyle={styles.content}
        renderItem={({ item: row }) => (
          <RosterRow
            row={row}
            change={draft[row.enrolmentId]}
            onChange={onChange}
            onOpen={setOpenRow}
          />
        )}
      />
      {openRow && (
        <MarkSheet
          row={{ ...openRow, ...draft[openRow.enrolmentId] }}
          onSubmit={(values) => onChange([openRow], values)}
          onClose={() => setOpenRow(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ content: { paddingBottom: spacing.lg } });
