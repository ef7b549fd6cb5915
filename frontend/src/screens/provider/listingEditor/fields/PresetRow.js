import { Button, Column, Icon, Row, Text } from '../../../../components/ui';

/** A value that is preset from the address, with a button to change it if `onChange` is given. */
export const PresetRow = ({ icon, label, value, onChange }) => (
  <Row>
    <Icon name={icon} size={18} />
    <Column fill>
      <Text variant="small" color="muted">
        {label}: {value}
      </Text>
    </Column>
    {onChange && (
      <Button
        title="Change"
        aria-label={`Change ${label.toLowerCase()}`}
        variant="text"
        size="small"
        onPress={onChange}
      />
    )}
  </Row>
);
