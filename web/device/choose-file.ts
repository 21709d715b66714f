/** The browser's own file dialog. Undefined if it is closed with no choice. */
export const chooseFile = (accept: string) =>
  new Promise<File | undefined>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
