import { printAsync } from 'expo-print';
import { type Pass, passPage } from './pass-page';

type PageSize = { width: number; height: number };

export const printPass = (pass: Pass): Promise<void> => printPage(pass.title, passPage(pass));

/** Opens the system's print dialog. iOS lays the page out at `size`, in points, or else as US Letter. */
export async function printPage(_title: string, html: string, size?: PageSize): Promise<void> {
  try {
    await printAsync({ html, ...size });
  } catch (error) {
    // iOS reports closing the dialog as an error.
    if (!/did not complete/i.test(String(error))) throw error;
  }
}
