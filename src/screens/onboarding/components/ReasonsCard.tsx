import type {ReactElement} from 'react';
import {Card} from '../../../components/Card';
import type {Glyph} from '../../../components/Icon';
import {Row} from '../../../components/Row';

export interface Reason {
  icon: Glyph;
  title: string;
  body: string;
}

/** Why a permission is asked for. */
export function ReasonsCard({
  reasons,
}: {
  reasons: readonly Reason[];
}): ReactElement {
  return (
    <Card padding="none" className="gap-1.5 px-4 py-2.5">
      {reasons.map(({icon, title, body}) => (
        <Row key={title} icon={icon} title={title} subtitle={body} />
      ))}
    </Card>
  );
}
