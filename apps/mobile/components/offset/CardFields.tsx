import { cardProblemTexts, offsetTexts } from '@footprint/core/i18n/offset';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Row';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { PaymentCard } from '@/lib/payment';
import { useTranslate } from '@/store/language';
import type { CardProblem } from './cardSchema';

type Props = { control: Control<PaymentCard> };

const CardField = ({ control, name, ...rest }: Props & TextFieldProps & { name: keyof PaymentCard }): ReactElement => {
  const t = useTranslate();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      inputMode="numeric"
      autoComplete="off"
      value={field.value}
      error={fieldState.error && t(cardProblemTexts[fieldState.error.message as CardProblem])}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...rest}
    />
  );
};

export const CardFields = ({ control }: Props): ReactElement => {
  const t = useTranslate();
  return (
    <>
      <CardField control={control} name="number" icon="card" label={t(offsetTexts.cardNumber)} />
      <Row top wrap gap="md">
        <CardField control={control} name="expiry" label={t(offsetTexts.expiry)} style={styles.half} />
        <CardField control={control} name="securityCode" label={t(offsetTexts.securityCode)} style={styles.half} />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 130 } });
