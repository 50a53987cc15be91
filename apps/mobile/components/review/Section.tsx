import type { ReactElement, ReactNode } from 'react';
import { Column } from '@/components/ui/Column';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';

type Props = { title: string; note?: string; trailing?: ReactNode; testID?: string; children: ReactNode };

export const Section = ({ title, note, trailing, testID, children }: Props): ReactElement => (
  <Panel gap="sm" testID={testID}>
    <Column>
      <Row>
        <Txt variant="heading" role="heading" aria-level={2} grow>
          {title}
        </Txt>
        {trailing}
      </Row>
      {!!note && (
        <Txt variant="caption" tone="muted">
          {note}
        </Txt>
      )}
    </Column>
    {children}
  </Panel>
);
