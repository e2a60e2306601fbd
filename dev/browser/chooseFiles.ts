/** Opens the browser's file chooser. Resolves to no files if the user cancels. */
export function chooseFiles(
  options: Partial<Pick<HTMLInputElement, 'accept' | 'multiple'>> = {},
): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    ...options,
  });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export async function chooseImages(): Promise<Uint8Array[]> {
  const files = await chooseFiles({
    accept: 'image/jpeg,image/png',
    multiple: true,
  });
  return Promise.all(
    files.map(async file => new Uint8Array(await file.arrayBuffer())),
  );
}
