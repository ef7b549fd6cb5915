import { Button, Notice, Row } from '../../../components/ui';
import { useToast } from '../../../context/ToastContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { OVERVIEW } from './sections';

const SectionButton = ({ editor: { form, fields }, pages }) => {
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const { page, isGuided } = pages;
  // Offline there are no matches to choose from, so the address can wait.
  const isPlaceMissing =
    isOnline && page.fields.includes('address') && fields.address !== '' && fields.lat === null;

  const leaveSection = async () => {
    if (!(await form.trigger(page.fields))) showToast('Check the fields marked in red', 'info');
    else if (isPlaceMissing) showToast('Choose the place that matches your address', 'info');
    else pages.openNextPage();
  };

  return <Button title={isGuided ? 'Next' : 'Done'} onPress={leaveSection} />;
};

export const EditorFooter = ({ listing, editor, pages, actions, publishProps, onPreview }) => {
  const isOnline = useIsOnline();
  const { isDraft, hasEdits, saveError } = editor;
  const canPublish = isDraft || (listing.status === 'unpublished' && !hasEdits);
  return (
    <>
      {isDraft && isOnline && saveError && (
        <Notice
          tone="warning"
          title="Your latest changes are only on this phone"
          message={saveError.message}
          action={{ title: 'Try again', onPress: editor.saveDraft }}
        />
      )}
      {pages.page === OVERVIEW ? (
        <Row gap="md">
          <Button fill title="Preview" icon="eye-outline" variant="secondary" onPress={onPreview} />
          {canPublish ? (
            <Button fill {...publishProps} />
          ) : (
            <Button
              fill
              title="Save"
              disabled={!hasEdits}
              loading={actions.isSubmitting}
              onPress={actions.saveListing}
            />
          )}
        </Row>
      ) : (
        <SectionButton editor={editor} pages={pages} />
      )}
    </>
  );
};
