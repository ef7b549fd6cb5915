import { getEdits } from '@chalklane/common/listings/formChanges';
import { toFormValues, toListingFields } from '@chalklane/common/listings/formValues';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { DISCARD_DIALOG } from '../../../components/forms/unsavedChanges';
import { Screen, ScrollBody } from '../../../components/layout';
import { Button, Column, Text } from '../../../components/ui';
import { useConfirm } from '../../../context/DialogContext';
import { spacing } from '../../../styles/theme';
import { EditorFooter } from './EditorFooter';
import { IssuesSheet } from './IssuesSheet';
import { Overview } from './Overview';
import { PublishedView } from './PublishedView';
import { getPageHeading, OVERVIEW, STEPS } from './sections';
import { Stepper } from './Stepper';
import { useEditorActions } from './useEditorActions';
import { useEditorPages } from './useEditorPages';
import { useListingForm } from './useListingForm';
import { usePhotoUploads } from './usePhotoUploads';

const EMPTY_FIELDS = toListingFields(toFormValues());
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

const describeSaveState = ({ isDraft, hasEdits }, listing) => {
  if (isDraft && hasEdits) return 'Saved on this phone';
  if (isDraft) return listing ? 'Draft saved' : 'Free, with no commission';
  if (hasEdits) return 'Unsaved changes';
  return listing.published ? 'Live' : 'Not visible to learners';
};

/** `listing` is the server's copy, or undefined until a new draft is first saved. */
export const Editor = ({ listingId, listing }) => {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const editor = useListingForm(listingId, listing);
  const pages = useEditorPages(editor);
  const photoUploads = usePhotoUploads(editor.form);
  const hasPendingPhotos = photoUploads.pendingPhotos.length > 0;
  const actions = useEditorActions({ listingId, listing, editor, hasPendingPhotos });
  const { form, fields, isDraft } = editor;
  const { page, isGuided } = pages;
  const wouldLoseEdits = hasPendingPhotos || (editor.hasEdits && !isDraft);

  const handleRemoval = async ({ data: { action } }) => {
    if (pages.hasPreviousPage && BACK_ACTION_TYPES.includes(action.type)) {
      pages.openPreviousPage();
    } else if (!wouldLoseEdits || (await confirmAction(DISCARD_DIALOG))) {
      if (!isDraft) editor.discardEdits();
      navigation.dispatch(action);
    }
  };
  usePreventRemove(
    !actions.hasPublished && (pages.hasPreviousPage || wouldLoseEdits),
    handleRemoval,
  );

  if (actions.hasPublished) return <PublishedView listing={listing} />;

  const heading = getPageHeading(page, fields);
  const publishProps = {
    title: 'Publish',
    disabled: getEdits(fields, EMPTY_FIELDS) === null,
    loading: actions.isSubmitting,
    onPress: actions.publishListing,
  };

  return (
    <Screen
      title={isDraft ? 'New listing' : 'Edit listing'}
      subtitle={describeSaveState(editor, listing)}
      actions={
        isGuided &&
        page !== OVERVIEW && (
          <Button variant="secondary" size="small" style={styles.headerAction} {...publishProps} />
        )
      }
      footer={
        <EditorFooter
          listing={listing}
          editor={editor}
          pages={pages}
          actions={actions}
          publishProps={publishProps}
          onPreview={() => navigation.navigate('ListingPreview', { listingId })}
        />
      }
    >
      {isGuided && (
        <Stepper steps={STEPS} currentStep={page} fields={fields} onSelect={pages.openStep} />
      )}
      <ScrollBody key={page.key}>
        {(page !== OVERVIEW || isDraft) && (
          <Column>
            <Text role="heading" aria-level={2} variant="heading">
              {heading.title}
            </Text>
            <Text variant="small" color="muted">
              {heading.description}
            </Text>
          </Column>
        )}
        {page === OVERVIEW ? (
          <Overview form={form} fields={fields} listing={listing} onOpen={pages.openSection} />
        ) : (
          <page.Component
            form={form}
            fields={fields}
            listing={listing}
            isDraft={isDraft}
            photoUploads={photoUploads}
          />
        )}
      </ScrollBody>
      {actions.issues.length > 0 && (
        <IssuesSheet
          title={isDraft ? 'Before you publish' : 'Before you save'}
          issues={actions.issues}
          onOpen={pages.openSection}
          onClose={actions.clearIssues}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ headerAction: { marginRight: spacing.md } });
