import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '@chalklane/common/schemas/updates';
import { formatCount } from '@chalklane/common/text';
import { useState } from 'react';
import { Field, PickerButton, TextField } from '../../../components/forms';
import { ScrollBody } from '../../../components/layout';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import { Column, Icon, Notice } from '../../../components/ui';

const describeReach = ({ recipientCount, linkedCount }) => {
  if (linkedCount === recipientCount) return 'It reaches everyone in the app.';
  if (linkedCount === 0)
    return 'Nobody has the app yet. After sending, you can share the text with them.';
  return `${linkedCount} ${linkedCount === 1 ? 'has' : 'have'} the app. After sending, you can share the text with the rest.`;
};

const AudienceNotice = ({ audience }) =>
  audience.recipientCount > 0 ? (
    <Notice
      icon="people-outline"
      title={formatCount(audience.recipientCount, 'student')}
      message={describeReach(audience)}
    />
  ) : (
    <Notice
      tone="warning"
      title="No active students to send to"
      message="Add students to a running batch first."
    />
  );

/** `choice` is the selected one of `choices`, each `{id, title, subtitle, icon}`. */
export const UpdateComposer = ({ form, choices, choice, audience, onChoose }) => {
  const [isChoosing, setIsChoosing] = useState(false);
  const actions = choices.map(({ id, title, subtitle, icon }) => ({
    id,
    title,
    subtitle,
    icon,
    trailing: id === choice.id && <Icon name="checkmark" color="primary" />,
    onPress: () => onChoose(id),
  }));

  return (
    <ScrollBody>
      <Column gap="sm">
        <Field label="Send to">
          <PickerButton
            label="Send to"
            icon="chevron-expand-outline"
            text={choice.title}
            onPress={() => setIsChoosing(true)}
          />
        </Field>
        {audience && <AudienceNotice audience={audience} />}
      </Column>
      <TextField
        form={form}
        name="title"
        label="Title"
        placeholder="Test on Friday"
        characterLimit={MAX_TITLE_LENGTH}
      />
      <TextField
        form={form}
        name="body"
        label="Message"
        placeholder="What should students and parents know?"
        characterLimit={MAX_BODY_LENGTH}
        multiline
      />
      {isChoosing && (
        <ActionSheet title="Send to" actions={actions} onClose={() => setIsChoosing(false)} />
      )}
    </ScrollBody>
  );
};
