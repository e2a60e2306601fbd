import type {ReactElement} from 'react';
import type {PanelProps, PanelSection} from './section';

export function Panel({
  sections,
  ...props
}: PanelProps & {sections: PanelSection[]}): ReactElement {
  return (
    <aside className="panel" aria-label="Control panel">
      <header>
        <h2>Daykeel preview</h2>
        <p>
          What you set here is kept in the address, so a link shows the same
          phone.
        </p>
      </header>
      <div className="panel-cards">
        {sections.map(({title, Body}) => (
          <section key={title}>
            <h3>{title}</h3>
            <Body {...props} />
          </section>
        ))}
      </div>
    </aside>
  );
}
