export const files = {
  async shareFile({ bytes, fileName, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = fileName;
    link.click();
  },

  async shareText(text) {
    window.prompt('On a phone, the share sheet opens with this text:', text);
  },

  async createFilePart({ uri, text, fileName, mimeType }) {
    const content = uri ? await (await fetch(uri)).blob() : text;
    return new File([content], fileName, { type: mimeType });
  },
};
