/** Resolves with no files when the chooser is cancelled. */
export const openFileChooser = (options: {accept: string; multiple: boolean}) =>
  new Promise<File[]>(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', hidden: true, ...options});
    const handleClose = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    document.body.append(input);
    input.click();
  });
