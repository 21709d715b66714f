import { LIMITS } from '@anteroom/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { Button } from '../../../components/buttons';
import { Notice } from '../../../components/feedback';
import { listStyles } from '../../../components/layout';
import { Text } from '../../../components/text';
import { useDevice } from '../../../hooks/services';
import { sizes, space } from '../../../themes';
import { moved, withField, type DraftField } from './draft-fields';
import { FieldRow } from './FieldRow';
import { FieldSheet } from './FieldSheet';

// Without this the drag gesture takes every touch, and the list can't scroll.
const HANDLES = { left: 0, width: sizes.target };
// The new order is only reported once the dropped row is at rest.
const QUICK_DROP = { mass: 0.2, stiffness: 500, damping: 20 };

interface FieldListProps {
  locationId: string;
  fields: DraftField[];
  onChange: (fields: DraftField[]) => void;
}

export function FieldList({ locationId, fields, onChange }: FieldListProps) {
  const { t } = useTranslation();
  const { random } = useDevice();
  const [editing, setEditing] = useState<DraftField>();
  const others = fields.filter(field => field.id !== editing?.id);

  const add = () =>
    setEditing({
      id: random.uuid(),
      isNew: true,
      location_id: locationId,
      label: '',
      type: 'text',
      required: false,
      options: [],
      ocr_key: 'none',
      text: null,
      position: fields.length,
    });

  function finishEditing(next: DraftField[]) {
    setEditing(undefined);
    onChange(next);
  }

  return (
    <>
      <DraggableFlatList
        data={fields}
        extraData={fields}
        keyExtractor={field => field.id}
        onDragEnd={({ data }) => onChange(data)}
        dragHitSlop={HANDLES}
        animationConfig={QUICK_DROP}
        initialNumToRender={LIMITS.fields}
        containerStyle={styles.fill}
        style={styles.fill}
        contentContainerStyle={listStyles.content}
        ListHeaderComponent={
          <Text variant="caption" color="muted" style={styles.help}>
            {t('manage.form.help')}
          </Text>
        }
        ListFooterComponent={
          fields.length < LIMITS.fields ? (
            <Button
              variant="accent"
              icon={Plus}
              label={t('manage.field.add')}
              onPress={add}
            />
          ) : (
            <Notice message={t('manage.form.full', { limit: LIMITS.fields })} />
          )
        }
        renderItem={({ item, drag, isActive }) => {
          const at = fields.indexOf(item);
          const moveTo = (to: number) =>
            fields[to] && (() => onChange(moved(fields, at, to)));
          return (
            <FieldRow
              field={item}
              isLifted={isActive}
              onGrab={drag}
              onEdit={() => setEditing(item)}
              onUp={moveTo(at - 1)}
              onDown={moveTo(at + 1)}
            />
          );
        }}
      />
      {editing && (
        <FieldSheet
          field={editing}
          others={others}
          onDone={field => finishEditing(withField(fields, field))}
          onRemove={
            others.length < fields.length
              ? () => finishEditing(others)
              : undefined
          }
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  help: { marginBottom: space.md },
});
