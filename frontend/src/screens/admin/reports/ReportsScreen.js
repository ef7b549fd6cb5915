import { REPORT_TARGETS } from '@chalklane/common/moderation';
import { useState } from 'react';
import { Screen } from '../../../components/layout';
import { List } from '../../../components/lists/List';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import { FilterChips } from '../../../components/ui';
import { useConfirm } from '../../../context/DialogContext';
import { useToast } from '../../../context/ToastContext';
import { useReports, useResolveReport } from '../../../hooks/moderation';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { ReportCard } from './ReportCard';
import { RESOLUTIONS } from './resolutions';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'resolved', label: 'Resolved' },
];

const EMPTY_STATES = {
  open: {
    icon: 'checkmark-done-outline',
    tone: 'success',
    title: 'No open reports',
    message: 'Reports from users and from the word filter appear here.',
  },
  resolved: {
    icon: 'flag-outline',
    title: 'Nothing resolved yet',
    message: 'Reports move here once you dismiss them or take action.',
  },
};

export const ReportsScreen = ({ navigation }) => {
  const [status, setStatus] = useState('open');
  const [selectedReport, setSelectedReport] = useState(null);
  const reportsQuery = useReports(status);
  useRefetchOnFocus('reports');
  const resolveReport = useResolveReport();
  const confirmAction = useConfirm();
  const { showToast, showError } = useToast();

  const applyResolution = ({ id }, resolution) =>
    resolveReport.mutate(
      { id, resolution },
      { onSuccess: () => showToast(RESOLUTIONS[resolution].result), onError: showError },
    );

  const buildAction = (report, resolution) => {
    const { icon, title, effect } = RESOLUTIONS[resolution];
    const confirmResolution = async () => {
      const isConfirmed = await confirmAction({
        title: `${title}?`,
        message: effect,
        confirmLabel: title,
        isDestructive: true,
      });
      if (isConfirmed) applyResolution(report, resolution);
    };
    return { icon, title, subtitle: effect, tone: 'danger', onPress: confirmResolution };
  };

  const listActions = (report) => [
    report.targetType === 'listing' && {
      icon: 'storefront-outline',
      title: 'View listing',
      onPress: () => navigation.navigate('ListingDetail', { listingId: report.targetId }),
    },
    ...REPORT_TARGETS[report.targetType].resolutions
      .filter((resolution) => resolution !== 'dismiss')
      .map((resolution) => buildAction(report, resolution)),
  ];

  return (
    <Screen title="Reports">
      <FilterChips options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      <List
        query={reportsQuery}
        empty={EMPTY_STATES[status]}
        renderItem={({ item }) => (
          <ReportCard
            report={item}
            onDismiss={() => applyResolution(item, 'dismiss')}
            onTakeAction={() => setSelectedReport(item)}
          />
        )}
      />
      {selectedReport && (
        <ActionSheet
          title={selectedReport.authorName}
          actions={listActions(selectedReport)}
          onClose={() => setSelectedReport(null)}
        />
      )}
    </Screen>
  );
};
