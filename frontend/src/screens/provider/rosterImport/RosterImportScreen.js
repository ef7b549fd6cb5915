import { formatCount } from '@chalklane/common/text';
import { useState } from 'react';
import { useUnsavedChangesGuard } from '../../../components/forms';
import { QueryScreen } from '../../../components/layout';
import { useToast } from '../../../context/ToastContext';
import { useBatch } from '../../../hooks/batches';
import { useImportRoster } from '../../../hooks/rosterImport';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';

export const RosterImportScreen = ({ navigation, route }) => {
  const { batchId } = route.params;
  const { showToast, showError } = useToast();
  const [text, setText] = useState('');
  const [source, setSource] = useState(null);
  const importRoster = useImportRoster(batchId, source);
  const isImporting = importRoster.isPending || importRoster.isSuccess;
  useUnsavedChangesGuard(text.trim() !== '' && !isImporting);

  const startImport = (options) =>
    importRoster.mutateAsync(options).then(({ addedCount }) => {
      showToast(`${formatCount(addedCount, 'student')} added`);
      navigation.goBack();
    }, showError);

  return (
    <QueryScreen title="Import students" query={useBatch(batchId)}>
      {(batch) =>
        source ? (
          <PreviewStep
            batch={batch}
            source={source}
            isImporting={isImporting}
            onImport={startImport}
            onBack={() => setSource(null)}
          />
        ) : (
          <SourceStep batch={batch} text={text} onChangeText={setText} onSelectSource={setSource} />
        )
      }
    </QueryScreen>
  );
};
