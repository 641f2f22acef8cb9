export async function openPdf(uri: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}
