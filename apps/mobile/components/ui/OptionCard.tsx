import type { ReactElement, ReactNode } from 'react';
import { Column } from './Column';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { Row } from './Row';
import { Tappable } from './Tappable';

type Props = { selected: boolean; onPress: () => void; disabled?: boolean; children: ReactNode };

/** A radio button whose choice takes a few lines to explain. */
export const OptionCard = ({ selected, children, ...rest }: Props): ReactElement => (
  <Tappable role="radio" aria-checked={selected} {...rest}>
    <Panel variant={selected ? 'selected' : 'plain'}>
      <Row gap="md">
        <Icon name={selected ? 'radioOn' : 'radioOff'} size={24} tone={selected ? 'accent' : 'plain'} />
        <Column grow>{children}</Column>
      </Row>
    </Panel>
  </Tappable>
);
