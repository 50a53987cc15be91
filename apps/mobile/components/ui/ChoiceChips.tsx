import type { ReactElement } from 'react';
import { Chip } from './Chip';
import { Row } from './Row';

type Props<T> = {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | null | undefined;
  onChange: (value: T) => void;
  disabled?: boolean;
};

/** One choice out of a few, filling the row. */
export const ChoiceChips = <T extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
}: Props<T>): ReactElement => (
  <Row wrap role="radiogroup" aria-label={label}>
    {options.map((option) => (
      <Chip
        key={option.value}
        role="radio"
        grow
        label={option.label}
        selected={option.value === value}
        disabled={disabled}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Row>
);
