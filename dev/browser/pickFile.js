export const pickFile = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({ name: file.name, size: file.size, read: () => file.arrayBuffer() });
    };
    input.click();
  });
