import './notice.css';

/** A line over the page, at any width. It goes when clicked or removed. */
export function showNotice(role: 'status' | 'alert', text: string): Element {
  const notice = document.createElement('p');
  notice.className = 'preview-notice';
  notice.role = role;
  notice.textContent = text;
  notice.addEventListener('click', () => notice.remove());
  return document.body.appendChild(notice);
}

export function showProblem(problem: unknown): undefined {
  showNotice(
    'alert',
    problem instanceof Error ? problem.message : String(problem),
  );
}
