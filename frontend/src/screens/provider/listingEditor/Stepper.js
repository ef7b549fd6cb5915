import { listMissingFields } from '@chalklane/common/listings/publishing';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui';
import { createStyles, radius, spacing } from '../../../styles/theme';
import { maxFontScales } from '../../../styles/typography';

const MARKER_SIZE = 28;

export const Stepper = ({ steps, currentStep, fields, onSelect }) => {
  const styles = useStyles();
  const missingFields = listMissingFields(fields).map(({ field }) => field);
  const currentIndex = steps.indexOf(currentStep);

  const getLineStyle = (nextIndex) => [
    styles.line,
    nextIndex <= currentIndex && styles.passedLine,
    (nextIndex === 0 || nextIndex === steps.length) && styles.hiddenLine,
  ];

  return (
    <View style={styles.steps}>
      {steps.map((step, index) => {
        const isCurrent = step === currentStep;
        const isDone =
          !isCurrent &&
          step.fields.length > 0 &&
          !step.fields.some((field) => missingFields.includes(field));
        return (
          <Touchable
            key={step.key}
            aria-label={`Step ${index + 1} of ${steps.length}: ${step.label}${isDone ? ', done' : ''}${isCurrent ? ', current' : ''}`}
            onPress={() => onSelect(step)}
            style={styles.step}
          >
            <View style={styles.track}>
              <View style={getLineStyle(index)} />
              <View
                style={[
                  styles.marker,
                  isDone && styles.doneMarker,
                  isCurrent && styles.currentMarker,
                ]}
              >
                {isDone ? (
                  <Icon name="checkmark" size={16} color="primary" />
                ) : (
                  <Text
                    variant="captionStrong"
                    color={isCurrent ? 'onPrimary' : 'muted'}
                    allowFontScaling={false}
                  >
                    {index + 1}
                  </Text>
                )}
              </View>
              <View style={getLineStyle(index + 1)} />
            </View>
            <Text
              variant="caption"
              color={isCurrent ? 'primary' : 'muted'}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScales.grid}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {step.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyles((colors) => ({
  steps: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  step: { flex: 1, gap: 2 },
  label: { letterSpacing: -0.3 },
  track: { flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 2, backgroundColor: colors.divider },
  passedLine: { backgroundColor: colors.primary },
  hiddenLine: { opacity: 0 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  doneMarker: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  currentMarker: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
