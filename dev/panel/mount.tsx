import {createRoot} from 'react-dom/client';
import {openFile} from './openFile';
import {Panel} from './Panel';
import type {PanelProps, PanelSection} from './section';
import './frame.css';
import './controls.css';

const SECTIONS = Object.values(
  import.meta.glob<PanelSection>('./sections/*.tsx', {
    eager: true,
    import: 'section',
  }),
).sort((a, b) => a.order - b.order);

/** Applies the address's flags and, in a wide window, frames the app beside its controls. */
export function mountPanel(
  preview: PanelProps['preview'],
  services: PanelProps['services'],
): void {
  const props = {preview, services};
  const wide = matchMedia('(min-width: 860px)');
  const root = createRoot(
    document.body.appendChild(document.createElement('section')),
  );

  function render(): void {
    document.body.classList.toggle('framed', wide.matches);
    root.render(wide.matches && <Panel sections={SECTIONS} {...props} />);
  }

  function update(): void {
    SECTIONS.forEach(section => section.apply?.(props));
    render();
  }

  update();
  wide.addEventListener('change', render);
  preview.address.subscribe(() => {
    update();
    // To the app, the user has come back from the phone's settings.
    document.dispatchEvent(new Event('visibilitychange'));
  });
  window.addEventListener('dragover', event => event.preventDefault());
  window.addEventListener('drop', event => {
    event.preventDefault();
    openFile(preview.address, event.dataTransfer?.files[0]);
  });
}
