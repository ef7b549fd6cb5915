import { formatCount } from '@chalklane/common/text';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Screen } from '../../../components/layout';
import { List } from '../../../components/lists/List';
import { Button, EmptyState, SegmentedControl } from '../../../components/ui';
import { useImportPreview } from '../../../hooks/rosterImport';
import { useListingLocale } from '../../../hooks/useListingLocale';
import { ImportRow, needsAttention } from './ImportRow';
import { ImportSummary } from './ImportSummary';
import { ReadingOptions } from './ReadingOptions';

const REFUSAL_STATUSES = [400, 409, 413];

export const PreviewStep = ({ batch, source, isImporting, onImport, onBack }) => {
  const { today } = useListingLocale(batch.listingId);
  const form = useForm({ defaultValues: { joinedAt: today, sheetIndex: null, dateOrder: null } });
  const options = useWatch({ control: form.control });
  const query = useImportPreview(batch, source, options);
  const [view, setView] = useState('all');
  const screenProps = {
    title: 'Check your list',
    subtitle: source.uri ? source.fileName : batch.name,
    onBack,
  };

  if (REFUSAL_STATUSES.includes(query.error?.status)) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="document-text-outline"
          tone="warning"
          title="This list can’t be imported"
          message={query.error.message}
          action={{ title: source.uri ? 'Choose another file' : 'Edit the list', onPress: onBack }}
        />
      </Screen>
    );
  }

  const preview = query.data;
  const problemRows = preview?.items.filter(needsAttention) ?? [];
  const header = preview && (
    <>
      <ImportSummary batch={batch} preview={preview} />
      <ReadingOptions form={form} preview={preview} />
      {problemRows.length > 0 && (
        <SegmentedControl
          options={[
            { value: 'all', label: `All rows · ${preview.items.length}` },
            { value: 'problems', label: `To check · ${problemRows.length}` },
          ]}
          value={view}
          onChange={setView}
        />
      )}
    </>
  );
  const footer = preview && (
    <Button
      title={
        preview.addedCount > 0
          ? `Add ${formatCount(preview.addedCount, 'student')}`
          : 'Nobody to add'
      }
      disabled={preview.addedCount === 0}
      loading={isImporting || query.isPlaceholderData}
      onPress={() => onImport(options)}
    />
  );

  return (
    <Screen {...screenProps} footer={footer}>
      <List
        query={query}
        items={view === 'problems' && problemRows.length > 0 ? problemRows : preview?.items}
        keyExtractor={({ line }) => String(line)}
        renderItem={({ item }) => <ImportRow row={item} defaultJoinedAt={options.joinedAt} />}
        header={header}
      />
    </Screen>
  );
};
