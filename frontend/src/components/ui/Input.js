import { useState } from 'react';
import { TextInput } from 'react-native';
import { createStyles, radius, spacing, useColors } from '../../styles/theme';
import { fonts, maxFontScales } from '../../styles/typography';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';

/** The bordered box of every text, date and select control. */
export const InputFrame = ({ icon, isFocused, hasError, children, style }) => {
  const styles = useStyles();
  return (
    <Row style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {icon && <Icon name={icon} />}
      {children}
    </Row>
  );
};

/** A bare text input, labelled for screen readers only. Forms use TextField. */
export const Input = ({
  label,
  icon,
  leading,
  trailing,
  hasError,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...props
}) => {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame icon={icon} isFocused={isFocused} hasError={hasError} style={style}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={maxFontScales.content}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, inputStyle]}
        {...props}
      />
      {trailing}
    </InputFrame>
  );
};

/**
 * Holds its own copy of `value`, which reaches a sheet one commit after the keystroke. A native
 * input would revert its text in between, which moves the cursor and breaks word composition.
 */
export const SearchBar = ({ value, onChangeText, placeholder, ...props }) => {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  const changeText = (nextText) => {
    setText(nextText);
    onChangeText(nextText);
  };

  return (
    <Input
      icon="search-outline"
      label={placeholder}
      placeholder={placeholder}
      value={text}
      onChangeText={changeText}
      enterKeyHint="search"
      autoCorrect={false}
      maxLength={100}
      trailing={
        text !== '' && (
          <IconButton
            icon="close-circle"
            color="muted"
            label="Clear search"
            onPress={() => changeText('')}
          />
        )
      }
      {...props}
    />
  );
};

const useStyles = createStyles((colors) => ({
  frame: {
    minHeight: 48,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingLeft: 0,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
}));
