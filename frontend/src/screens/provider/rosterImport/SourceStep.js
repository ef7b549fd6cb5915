import { MAX_IMPORT_ROWS } from '@chalklane/common/schemas/rosterImport';
import { formatCount } from '@chalklane/common/text';
import { StyleSheet } from 'react-native';
import { Field } from '../../../components/forms';
import { Screen, ScrollBody } from '../../../components/layout';
import { Button, Input, ListRow, Notice, RowGroup } from '../../../components/ui';
import { usePickRosterFile } from '../../../hooks/rosterImport';

const PASTE_LABEL = 'Or paste your list';
const EXAMPLE_LINES = 'Diya Rao, 98450 12345\nKabir Shah, 99001 54321\nZoya Khan';

export const SourceStep = ({ batch, text, onChangeText, onSelectSource }) => {
  const pickFile = usePickRosterFile();
  const chooseFile = () => pickFile.mutate(undefined, { onSuccess: onSelectSource });
  const previewText = () =>
    onSelectSource({ text, fileName: 'students.txt', mimeType: 'text/plain' });

  return (
    <Screen
      title="Import students"
      subtitle={batch.name}
      footer={<Button title="Preview list" disabled={text.trim() === ''} onPress={previewText} />}
    >
      <ScrollBody>
        <RowGroup>
          <ListRow
            icon="document-text-outline"
            title="Choose a file"
            subtitle={`Excel or CSV, up to ${formatCount(MAX_IMPORT_ROWS, 'row')}`}
            disabled={pickFile.isPending}
            onPress={chooseFile}
          />
        </RowGroup>
        {pickFile.isError && <Notice tone="danger" message={pickFile.error.message} />}
        <Field label={PASTE_LABEL} hint="One student a line. Phone and joining date are optional.">
          <Input
            label={PASTE_LABEL}
            placeholder={EXAMPLE_LINES}
            value={text}
            onChangeText={onChangeText}
            autoCapitalize="words"
            autoCorrect={false}
            multiline
            inputStyle={styles.input}
          />
        </Field>
        <Notice message="You check every row before anything is added. Students who are already in the batch are not added twice." />
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({ input: { height: 220 } });
