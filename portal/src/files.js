// A browser reads the object URL some time after the click, and reports no end of the download.
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export function createFile({ name, mimeType, bytes }) {
  return new File([bytes], name, { type: mimeType });
}

function showFileChooser(mimeTypes) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: mimeTypes.join(','),
    hidden: true,
  });
  // Safari fires no events on a detached input.
  document.body.append(input);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

export const files = {
  async pick({ mimeTypes }) {
    const file = await showFileChooser(mimeTypes);
    if (!file) return null;
    return { name: file.name, size: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },

  async save(content) {
    const url = URL.createObjectURL(createFile(content));
    Object.assign(document.createElement('a'), { href: url, download: content.name }).click();
    setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_URL_LIFETIME_MS);
    return true;
  },
};

export const share = {
  /** Opens the system share sheet, or downloads the file where the browser offers none. */
  async shareFile(content) {
    const data = { files: [createFile(content)] };
    if (!navigator.canShare?.(data)) {
      await files.save(content);
      return;
    }
    try {
      await navigator.share(data);
    } catch (error) {
      // AbortError is the user closing the sheet. NotAllowedError follows a PDF that took too long after the click.
      if (error.name !== 'AbortError') await files.save(content);
    }
  },
};
