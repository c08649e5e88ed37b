import { memo, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import type { AddPlaceForm } from '../../hooks/useAddPlaceForm';
import { usePinAtPosition } from '../../hooks/usePinAtPosition';
import { FieldError } from '../FieldError';
import { PinMap } from '../PinMap';
import { AddressField } from './AddressField';

interface LocationCardProps {
  form: AddPlaceForm;
  /** False when the pin starts at the user's position. */
  hasChosenPoint: boolean;
}

export const LocationCard = memo(function LocationCard({
  form,
  hasChosenPoint,
}: LocationCardProps): ReactElement {
  const { control } = form;
  const [point, category] = useWatch({ control, name: ['point', 'category'] });
  const { errors } = useFormState({ control, name: 'point' });
  const { movePin, movePinToPosition } = usePinAtPosition(form, hasChosenPoint);
  return (
    <View style={styles.field}>
      <Card>
        <PinMap
          point={point}
          category={category}
          onChange={movePin}
          onLocatePress={movePinToPosition}
        />
        <AddressField form={form} />
      </Card>
      <FieldError message={errors.point?.message} />
    </View>
  );
});

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
