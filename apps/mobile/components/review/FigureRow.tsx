import type { ReactElement, ReactNode } from 'react';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import type { Tone } from '@/theme';

type Props = { name: string; figure: string; detail?: string; tone?: Tone; onPress: () => void; children?: ReactNode };

/** A name and its figure, which opens its arithmetic. */
export const FigureRow = ({ name, figure, detail, tone, onPress, children }: Props): ReactElement => (
  <Tappable onPress={onPress}>
    <Row top gap="md">
      <Column grow>
        <Txt>{name}</Txt>
        {!!detail && (
          <Txt variant="caption" tone="muted">
            {detail}
          </Txt>
        )}
      </Column>
      <Txt variant="strong" tone={tone} align="right">
        {figure}
      </Txt>
    </Row>
    {children}
  </Tappable>
);
