import { getBranchName } from '@chalklane/common/listings/labels';
import { documentsInputSchema, MAX_DOCUMENTS } from '@chalklane/common/schemas/verification';
import { DOCUMENT_KINDS } from '@chalklane/common/verification';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { SubmitButton, useSchemaForm, useUnsavedChangesGuard } from '../../../components/forms';
import { Screen, ScrollBody } from '../../../components/layout';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import { Button, IconButton, Notice, RowGroup, Section } from '../../../components/ui';
import { DocumentRow } from '../../../components/verification/DocumentRow';
import { useConfirm } from '../../../context/DialogContext';
import { useToast } from '../../../context/ToastContext';
import { usePickDocument, useSubmitDocuments } from '../../../hooks/verification';
import { StatusCard } from './StatusCard';

const BADGE_WARNING = {
  title: 'Hide the badge for now?',
  message: 'New documents need a new check. Your verified badge is hidden until then.',
  confirmLabel: 'Send for review',
};

export const DocumentsForm = ({ listing, state, switcher }) => {
  const { verification, latestRequest } = state;
  const form = useSchemaForm(documentsInputSchema, { documents: latestRequest?.documents ?? [] });
  const { field, fieldState } = useController({ control: form.control, name: 'documents' });
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const pickDocument = usePickDocument();
  const submitDocuments = useSubmitDocuments(listing.id, verification === 'pending');
  const confirmAction = useConfirm();
  const { showToast, showError } = useToast();
  useUnsavedChangesGuard(fieldState.isDirty);

  const documents = field.value;
  const canSubmit =
    documents.length > 0 &&
    !pickDocument.isPending &&
    (fieldState.isDirty || verification === 'rejected');

  const addDocument = (kind) =>
    pickDocument.mutate(kind, {
      onSuccess: (document) =>
        document && field.onChange([...form.getValues('documents'), document]),
      onError: showError,
    });

  const sendDocuments = async (values) => {
    if (verification === 'verified' && !(await confirmAction(BADGE_WARNING))) return;
    await submitDocuments.mutateAsync(values.documents);
    form.reset(values);
    showToast('Sent for review');
  };

  const kindActions = Object.entries(DOCUMENT_KINDS).map(([kind, { icon, label, example }]) => ({
    icon,
    title: label,
    subtitle: example,
    onPress: () => addDocument(kind),
  }));

  return (
    <Screen
      title="Verification"
      subtitle={getBranchName(listing)}
      footer={
        <SubmitButton
          form={form}
          title="Send for review"
          disabled={!canSubmit}
          onSubmit={sendDocuments}
        />
      }
    >
      {!fieldState.isDirty && switcher}
      <ScrollBody gap="xl">
        <StatusCard {...state} />
        <Section title="Documents">
          {documents.length > 0 && (
            <RowGroup>
              {documents.map((document) => (
                <DocumentRow
                  key={document.uploadId}
                  document={document}
                  trailing={
                    <IconButton
                      icon="trash-outline"
                      color="muted"
                      label={`Remove ${document.fileName}`}
                      onPress={() =>
                        field.onChange(documents.filter((other) => other !== document))
                      }
                    />
                  }
                />
              ))}
            </RowGroup>
          )}
          {documents.length < MAX_DOCUMENTS && (
            <Button
              variant="secondary"
              icon="add"
              title="Add a document"
              loading={pickDocument.isPending}
              onPress={() => setIsChoosingKind(true)}
            />
          )}
          <Notice
            tone="muted"
            icon="lock-closed-outline"
            message="A PDF or a photo, up to 10 MB each. Only you and our verifiers can see them."
          />
        </Section>
      </ScrollBody>
      {isChoosingKind && (
        <ActionSheet
          title="What does it prove?"
          actions={kindActions}
          onClose={() => setIsChoosingKind(false)}
        />
      )}
    </Screen>
  );
};
