import { useState } from 'react';
import { Icon, ListRow, RowGroup } from '../../../components/ui';
import { useOperator } from '../../../hooks/accounts';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { DataCreditsSheet } from './DataCreditsSheet';

const listOperatorLinks = ({ contactEmail, termsUrl, privacyUrl }) => [
  {
    icon: 'help-buoy-outline',
    title: 'Contact us',
    subtitle: contactEmail,
    url: `mailto:${contactEmail}`,
  },
  { icon: 'document-text-outline', title: 'Terms of use', url: termsUrl },
  { icon: 'lock-closed-outline', title: 'Privacy policy', url: privacyUrl },
];

export const AboutRows = () => {
  const operatorQuery = useOperator();
  const openUrl = useOpenUrl();
  const [areCreditsOpen, setAreCreditsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        {operatorQuery.data ? (
          listOperatorLinks(operatorQuery.data).map(({ url, ...rowProps }) => (
            <ListRow
              key={rowProps.title}
              role="link"
              tone="muted"
              trailing={<Icon name="open-outline" size={18} />}
              onPress={() => openUrl(url)}
              {...rowProps}
            />
          ))
        ) : (
          <ListRow
            icon="help-buoy-outline"
            tone="muted"
            title="Contact, terms and privacy"
            subtitle={
              operatorQuery.isFetching ? 'Loading…' : 'Check your connection, then tap to retry'
            }
            trailing={<Icon name="refresh" size={18} />}
            onPress={() => operatorQuery.refetch()}
          />
        )}
        <ListRow
          icon="earth-outline"
          tone="muted"
          title="Data credits"
          onPress={() => setAreCreditsOpen(true)}
        />
      </RowGroup>
      {areCreditsOpen && <DataCreditsSheet onClose={() => setAreCreditsOpen(false)} />}
    </>
  );
};
