import { REPORT_REASONS } from '@chalklane/common/moderation';
import { MAX_REPORT_NOTE_LENGTH, reportInputSchema } from '@chalklane/common/schemas/moderation';
import { ChipsField, FormScreen, TextField, useSchemaForm } from '../../components/forms';
import { Notice } from '../../components/ui';
import { useToast } from '../../context/ToastContext';
import { useCreateReport } from '../../hooks/moderation';

const REASON_OPTIONS = Object.entries(REPORT_REASONS).map(([value, label]) => ({ value, label }));

export const ReportScreen = ({ navigation, route }) => {
  const { targetType, targetId } = route.params;
  const form = useSchemaForm(reportInputSchema, { targetType, targetId, reason: null, note: '' });
  const createReport = useCreateReport();
  const { showToast } = useToast();

  const sendReport = async (report) => {
    await createReport.mutateAsync(report);
    showToast('Thank you. Our staff will look into it.');
    navigation.goBack();
  };

  return (
    <FormScreen
      title={`Report this ${targetType}`}
      form={form}
      submitLabel="Send report"
      onSubmit={sendReport}
    >
      <ChipsField form={form} name="reason" label="What is wrong?" options={REASON_OPTIONS} />
      <TextField
        form={form}
        name="note"
        label="Tell us more"
        isOptional
        multiline
        characterLimit={MAX_REPORT_NOTE_LENGTH}
      />
      <Notice
        icon="lock-closed-outline"
        title="We won’t tell them who reported it"
        message={
          targetType === 'message'
            ? 'Our staff will see this one message, never the rest of your conversation.'
            : 'Only our staff read reports.'
        }
      />
    </FormScreen>
  );
};
