import { create } from 'zustand';

/** What the app has shared and printed since the page loaded, and the file that the share sheet is showing. */
export const useOutputs = create(() => ({ sharedFiles: [], printedDocuments: [], openFile: null }));

export const shareSheet = {
  async shareFile(file) {
    useOutputs.setState(({ sharedFiles }) => ({ sharedFiles: [...sharedFiles, file], openFile: file }));
  },
};

export function withPrintLog(print) {
  return {
    ...print,
    printHtml(document) {
      useOutputs.setState(({ printedDocuments }) => ({ printedDocuments: [...printedDocuments, document] }));
      return print.printHtml(document);
    },
  };
}
