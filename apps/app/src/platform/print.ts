import { printAsync } from 'expo-print';
import { type Pass, passPage } from './pass-page';

export const printPass = (pass: Pass): Promise<void> => printPage(pass.title, passPage(pass));

/** Opens the system's print dialog. */
export async function printPage(_title: string, html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports closing the dialog as an error.
    if (!/did not complete/i.test(String(error))) throw error;
  }
}
