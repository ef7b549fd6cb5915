const objectUrls = [];

export const files = {
  async downloadFile({ url, headers, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) return { status: response.status };
    const uri = URL.createObjectURL(await response.blob());
    objectUrls.push(uri);
    return { status: response.status, uri };
  },

  async shareFile({ uri, fileName }) {
    const link = document.createElement('a');
    link.href = uri;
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

  async deleteFiles() {
    objectUrls.splice(0).forEach((uri) => URL.revokeObjectURL(uri));
  },
};
