import { createStyles } from '../../styles/theme';
import { Card } from './Card';
import { Icon, IconCircle } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A large radio button with an icon and a description. */
export const ChoiceTile = ({ icon, tone, title, description, isSelected, ...props }) => {
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selected]}
      {...props}
    >
      <Row gap="md">
        <IconCircle name={icon} tone={tone} size={48} />
        <Column fill>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="small" color="muted">
            {description}
          </Text>
        </Column>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'inputBorder'}
        />
      </Row>
    </Card>
  );
};

const useStyles = createStyles((colors) => ({
  tile: { borderWidth: 2, borderColor: colors.card },
  selected: { borderColor: colors.primary },
}));
