import { printAsync } from 'expo-print';
import { type Pass, passPage } from './pass-page';

/** Opens the system's print dialog. */
export async function printPass(pass: Pass): Promise<void> {
  try {
    await printAsync({ html: passPage(pass) });
  } catch (error) {
    // iOS reports closing the dialog as an error.
    if (!/did not complete/i.test(String(error))) throw error;
  }
}
