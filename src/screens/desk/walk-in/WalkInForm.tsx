import type { FormField } from '@anteroom/contract';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { HostField } from '../../../components/hosts';
import { ScanButton } from '../../../components/scan';
import { SubmitFooter, VisitorForm } from '../../../components/visitor-form';
import { PurposeField } from '../../../components/visits';
import { useConnection } from '../../../hooks/connection';
import { NameOffers } from './NameOffers';
import { useWalkInForm, type WalkInOptions } from './useWalkInForm';
import { fillFrom } from './walk-in-values';
import { WalkInFrame } from './WalkInFrame';

interface WalkInFormProps extends WalkInOptions {
  /** Shown above the fields. */
  children: ReactNode;
}

export function WalkInForm({ children, ...options }: WalkInFormProps) {
  const { t } = useTranslation();
  const { form, abandon } = useWalkInForm(options);
  const isOffline = useConnection() === 'offline';
  const hostInput = useRef<TextInput>(null);
  const { visitor, scanned, earlier, host } = form.values;
  const hostLabel = t('desk.form.host');

  const isFromScan = ({ ocr_key: key }: FormField) =>
    key !== 'none' && scanned[key] === visitor[key];

  return (
    <WalkInFrame
      footer={
        <SubmitFooter
          form={form}
          label={t('desk.walkIn.submit')}
          disabled={isOffline}
        />
      }
    >
      {children}
      <ScanButton
        fields={form.fields}
        visitor={visitor}
        onFill={details =>
          form.setValues(values => ({
            ...values,
            visitor: { ...values.visitor, ...details },
            scanned: { ...values.scanned, ...details },
          }))
        }
      />
      <VisitorForm
        form={form}
        autoFocus={!options.draft && !options.untouched.earlier}
        hintFor={field =>
          isFromScan(field) ? t('desk.walkIn.fromScan') : undefined
        }
        afterName={
          <NameOffers
            name={earlier?.name === visitor.full_name ? '' : visitor.full_name}
            locationId={options.locationId}
            onCheckedIn={abandon}
            onReturning={visit =>
              form.setValues(values => fillFrom(visit, values))
            }
          />
        }
        afterDetailsInput={hostInput}
        renderAfterDetails={enterKey => (
          <>
            <HostField
              required
              ref={input => {
                hostInput.current = input;
                form.refAt('host_id')(input);
              }}
              label={hostLabel}
              error={form.errorAt('host_id', hostLabel)}
              locationId={options.locationId}
              value={host}
              onChange={chosen => form.setValue('host', chosen)}
              {...enterKey}
            />
            <PurposeField
              {...form.field('purpose', t('desk.form.purpose'))}
              {...enterKey}
            />
          </>
        )}
      />
    </WalkInFrame>
  );
}
