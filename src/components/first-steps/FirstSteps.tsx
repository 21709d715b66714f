import { FIRST_STEPS } from '@anteroom/contract';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction, useEndpoint } from '../../hooks/api';
import { errorText } from '../../services/api';
import { space } from '../../themes';
import { LinkButton } from '../buttons';
import { Card, IconRow } from '../cards';
import { Notice } from '../feedback';
import { Icon, Text } from '../text';

const SCREENS = {
  invite_staff: 'Staff',
  check_form: 'FormBuilder',
  register_visitor: 'WalkIn',
} as const;

/** A new organisation's short list of things to do. It draws nothing once they are done. */
export function FirstSteps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const done = useEndpoint('getFirstSteps', {}).data?.done;
  const finish = useAction('finishFirstSteps');
  if (!done || done.length === FIRST_STEPS.length) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="title" heading={2} style={styles.title}>
          {t('manage.firstSteps.title', {
            done: done.length,
            total: FIRST_STEPS.length,
          })}
        </Text>
        <LinkButton
          label={t('manage.firstSteps.hide')}
          color="muted"
          onPress={() => finish.mutate({ body: { done: [...FIRST_STEPS] } })}
        />
      </View>
      {FIRST_STEPS.map(step =>
        done.includes(step) ? (
          <IconRow
            key={step}
            icon={CircleCheck}
            color="muted"
            label={t(`manage.firstSteps.${step}.label`)}
            value={t('common.done')}
            valueColor="success"
          />
        ) : (
          <IconRow
            key={step}
            icon={Circle}
            label={t(`manage.firstSteps.${step}.label`)}
            detail={t(`manage.firstSteps.${step}.detail`)}
            right={<Icon icon={ChevronRight} color="muted" />}
            onPress={() => navigation.navigate(SCREENS[step])}
          />
        ),
      )}
      <Notice tone="danger" message={finish.error && errorText(finish.error)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs, paddingHorizontal: space.md },
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: space.xs },
});
