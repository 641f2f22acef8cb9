import { printAsync } from 'expo-print';

/** Shows a PDF, given as a `data:` address, in the system's print dialog, which can also save it. */
export async function openPdf(uri: string, _fileName: string): Promise<void> {
  await printAsync({ uri }).catch((error) => {
    // iOS reports closing the dialog as an error.
    if (!/did not complete/i.test(String(error))) throw error;
  });
}
