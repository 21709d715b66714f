import { SIGNATURE_BOX, type Answer } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../hooks/theme';
import { radius, space } from '../../themes';
import { Text } from '../text';

const { width, height } = SIGNATURE_BOX;

interface SignatureProps {
  answer: Answer;
}

/** A drawn or typed signature, as ink on paper in both themes. */
export function Signature({ answer }: SignatureProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const paper = [
    styles.paper,
    { backgroundColor: colors.paper, borderColor: colors.outline },
  ];

  if (typeof answer !== 'object') {
    return (
      <View style={[paper, styles.typed]}>
        <Text variant="name" color="ink" centered>
          {answer}
        </Text>
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('desk.signature.drawn')}
      style={[paper, styles.drawn]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path
          d={answer.drawing}
          fill="none"
          stroke={colors.ink}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { width: '100%', borderRadius: radius.card, borderWidth: 1 },
  typed: { padding: space.md },
  drawn: { aspectRatio: width / height },
});
