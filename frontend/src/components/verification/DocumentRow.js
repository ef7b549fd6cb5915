import { DOCUMENT_KINDS } from '@chalklane/common/verification';
import { ListRow } from '../ui';

export const DocumentRow = ({ document: { kind, fileName }, ...props }) => (
  <ListRow
    icon={DOCUMENT_KINDS[kind].icon}
    title={DOCUMENT_KINDS[kind].label}
    subtitle={fileName}
    {...props}
  />
);
