import { ActionSheet } from '../../../components/modals/ActionSheet';
import { Icon } from '../../../components/ui';
import { findSectionOfField } from './sections';

/** Lists `issues`, each `{field, message}`. A row opens the section of its field. */
export const IssuesSheet = ({ title, issues, onOpen, onClose }) => (
  <ActionSheet
    title={title}
    onClose={onClose}
    actions={issues.map(({ field, message }) => {
      const section = findSectionOfField(field);
      return {
        id: `${field}:${message}`,
        title: message,
        subtitle: section.label,
        icon: section.icon,
        tone: 'warning',
        trailing: <Icon name="chevron-forward" size={18} />,
        onPress: () => onOpen(section),
      };
    })}
  />
);
