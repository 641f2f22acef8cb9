import { type Pass, passPage } from './pass-page';

let frame: HTMLIFrameElement | undefined;

export const printPass = (pass: Pass): Promise<void> => printPage(pass.title, passPage(pass));

export function printPage(title: string, html: string): Promise<void> {
  // Kept until the next print, because some browsers return from `print` while their dialog is open.
  frame?.remove();
  const current = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    inert: true,
    title,
  });
  current.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame = current;
  return new Promise((resolve) => {
    current.addEventListener('load', () => resolve(current.contentWindow?.print()));
    document.body.append(current);
  });
}
