import { formatPhone } from '@chalklane/common/phone';
import { useState } from 'react';
import { QueryScreen, Screen } from '../../../components/layout';
import { getOtherParty } from '../../../components/leads/getOtherParty';
import { Avatar, Divider, IconButton, Notice } from '../../../components/ui';
import { useAuth } from '../../../context/AuthContext';
import { useLead } from '../../../hooks/leads';
import { useIsKeyboardOpen } from '../../../hooks/useIsKeyboardOpen';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { Composer } from './Composer';
import { Conversation } from './Conversation';
import { LeadBar } from './LeadBar';
import { NoteSheet } from './NoteSheet';
import { SharePhoneSheet } from './SharePhoneSheet';
import { ThreadMenu } from './ThreadMenu';
import { useLeadActions } from './useLeadActions';

const ThreadFooter = ({ lead, isProvider, onUnblock }) => {
  if (lead.canSend) return <Composer lead={lead} hasQuickReplies={isProvider} />;
  if (!lead.hasBlocked) {
    return <Notice tone="muted" message="You can no longer write in this conversation." />;
  }
  return (
    <Notice
      tone="muted"
      icon="ban-outline"
      message="You have blocked them."
      action={{ title: 'Unblock', onPress: onUnblock }}
    />
  );
};

const Thread = ({ lead }) => {
  const { user } = useAuth();
  const openUrl = useOpenUrl();
  const leadActions = useLeadActions(lead);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isProvider = user.role === 'provider';
  // With the keyboard open, a small phone needs the room for messages.
  const hasLeadBar = !useIsKeyboardOpen() && isProvider;
  const { name, photoUrl, phone } = getOtherParty(lead, user);

  return (
    <Screen
      title={name}
      subtitle={lead.studentName ? `For ${lead.studentName}` : phone && formatPhone(phone)}
      leading={<Avatar name={name} photoUrl={photoUrl} size={36} />}
      actions={
        <>
          {phone && (
            <IconButton
              icon="call-outline"
              color="primary"
              label={`Call ${name}`}
              onPress={() => openUrl(`tel:${phone}`)}
            />
          )}
          <IconButton
            icon="ellipsis-horizontal"
            label="More actions"
            onPress={() => setOpenSheet('menu')}
          />
        </>
      }
      footer={
        <ThreadFooter
          lead={lead}
          isProvider={isProvider}
          onUnblock={leadActions.unblockOtherParty}
        />
      }
    >
      {hasLeadBar ? (
        <LeadBar lead={lead} leadActions={leadActions} onEditNote={() => setOpenSheet('note')} />
      ) : (
        <Divider />
      )}
      <Conversation lead={lead} />
      {openSheet === 'menu' && (
        <ThreadMenu
          lead={lead}
          leadActions={leadActions}
          onOpenSheet={setOpenSheet}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'note' && <NoteSheet lead={lead} onClose={closeSheet} />}
      {openSheet === 'phone' && <SharePhoneSheet lead={lead} onClose={closeSheet} />}
    </Screen>
  );
};

export const ThreadScreen = ({ route }) => (
  <QueryScreen title="Conversation" query={useLead(route.params.leadId)}>
    {(lead) => <Thread key={lead.id} lead={lead} />}
  </QueryScreen>
);
